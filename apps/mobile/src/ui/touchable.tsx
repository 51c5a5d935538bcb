import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useAppTheme } from './theme';
import { usePressGuard } from './use-press-guard';

type TouchableProps = AccessibilityProps & {
  children: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A button with the platform's press feedback: a ripple on Android and a highlight on iOS. */
export function Touchable({ children, onPress, role = 'button', ...props }: TouchableProps): ReactElement {
  const { pressed } = useAppTheme().colors;
  const handlePress = usePressGuard(() => onPress());
  return (
    <TouchableRipple
      {...props}
      role={role}
      borderless
      rippleColor={pressed}
      underlayColor={pressed}
      onPress={handlePress}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
