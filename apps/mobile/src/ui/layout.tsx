import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACING, type SpacingName } from './theme';

type StackProps = ViewProps & {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  grow?: boolean;
};

export function Column({ gap = 'none', align, justify, grow, style, ...props }: StackProps): ReactElement {
  const layoutStyle = { gap: SPACING[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layoutStyle, grow && styles.grow, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactElement {
  return <Column {...props} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' }, grow: { flex: 1 } });
