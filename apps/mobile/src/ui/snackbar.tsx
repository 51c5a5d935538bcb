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
/** Keeps the snackbar above the tab bar, the floating button and a footer of two rows. */
const BOTTOM_OFFSET = 140;

type SnackbarProps = { request: SnackbarRequest; runAction: (action: () => unknown) => void; onDismiss: () => void };

export function Snackbar({ request, runAction, onDismiss }: SnackbarProps): ReactElement {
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
      offset={{ opened: BOTTOM_OFFSET / 2 }}
      style={[styles.position, { bottom: insets.bottom + BOTTOM_OFFSET }]}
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
