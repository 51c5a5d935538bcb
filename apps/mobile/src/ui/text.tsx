import type { ReactElement, ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { TEXT_STYLES, useAppTheme, type ColorName, type TextVariant } from './theme';

export type TextProps = NativeTextProps & {
  children: ReactNode;
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
};

export function Text({
  variant = 'body',
  color = 'onSurface',
  align = 'left',
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useAppTheme();
  return <PaperText {...props} style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]} />;
}
