import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconSource } from './icon';
import { SnackbarInset } from './snackbar-inset';
import { createThemedStyles, SPACING, TAB_BAR_HEIGHT } from './theme';
import { Touchable } from './touchable';

const SIZE = 56;
const RADIUS = 18;

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE + SPACING.xxl;

type FloatingButtonProps = { label: string; onPress: () => void; icon?: IconSource };

/** The primary action of a tab. Other screens put theirs in the `footer` of `Screen`. */
export function FloatingButton({ label, onPress, icon = Plus }: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.container}>
      <Touchable aria-label={label} onPress={onPress} style={styles.button}>
        <Icon icon={icon} size={26} color="onPrimary" />
      </Touchable>
      <SnackbarInset height={insets.bottom + TAB_BAR_HEIGHT + SPACING.lg + SIZE} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    borderRadius: RADIUS,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  button: { width: SIZE, height: SIZE, borderRadius: RADIUS, alignItems: 'center', justifyContent: 'center' },
}));
