import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { MIN_TOUCH_SIZE, RADII, SPACING, useAppTheme, type ColorName } from './theme';
import { Touchable } from './touchable';

export type ButtonVariant = 'primary' | 'tonal' | 'neutral' | 'danger' | 'destructive' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { text: ColorName; fill?: ColorName }> = {
  primary: { text: 'onPrimary', fill: 'primary' },
  tonal: { text: 'primary', fill: 'primaryContainer' },
  neutral: { text: 'onSurface', fill: 'surfaceVariant' },
  danger: { text: 'error', fill: 'surfaceVariant' },
  destructive: { text: 'onError', fill: 'error' },
  text: { text: 'primary' },
};

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconSource;
  compact?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  grow?: boolean;
  disabled?: boolean;
  loading?: boolean;
  /** For when `label` alone is ambiguous, as in a list. */
  accessibilityLabel?: string;
};

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, compact, grow, disabled, loading, accessibilityLabel } = props;
  const { colors } = useAppTheme();
  const { text, fill } = VARIANT_COLORS[variant];
  const textColor = disabled ? 'onSurfaceVariant' : text;
  const backgroundColor = fill && colors[disabled ? 'surfaceVariant' : fill];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[styles.button, compact && styles.compact, grow && styles.grow, { backgroundColor }]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[textColor]} />}
      {icon && !loading && <Icon icon={icon} size={compact ? 18 : 20} color={textColor} />}
      <Text variant={compact ? 'label' : 'rowTitle'} color={textColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 50,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: 6, paddingHorizontal: SPACING.md, borderRadius: RADII.chip },
  grow: { flex: 1, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});
