import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SnackbarRequest } from './overlay-context';
import { Text } from './text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, SPACING } from './theme';
import { Touchable } from './touchable';

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 8_000;

type SnackbarProps = {
  request: SnackbarRequest;
  /** The height of the controls at the bottom of the window, which stay uncovered. */
  bottomInset: number;
  runAction: (action: () => unknown) => void;
  onDismiss: () => void;
};

export function Snackbar({ request, bottomInset, runAction, onDismiss }: SnackbarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, action } = request;
  const handleTimeout = useEffectEvent(onDismiss);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), request.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [request]);

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.position, { bottom: Math.max(bottomInset, insets.bottom) + SPACING.md }]}
    >
      <Animated.View entering={FadeInDown.duration(160)} style={styles.snackbar}>
        <Text color="inverseOnSurface" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => {
              onDismiss();
              runAction(action.onPress);
            }}
            style={styles.action}
          >
            <Text variant="bodyStrong" color="inversePrimary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  position: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  message: { flex: 1, padding: SPACING.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.chip,
  },
}));
