import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './icon';
import { MIN_TOUCH_SIZE, RADII, useAppTheme, type ColorName } from './theme';
import { Touchable } from './touchable';

type IconButtonProps = {
  icon: IconSource;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  fill?: ColorName;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = 'onSurface',
  fill,
  disabled,
}: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, disabled && styles.disabled]}
    >
      <Icon icon={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
