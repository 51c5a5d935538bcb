import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../ui';

const LABEL_WIDTH = 74;

type TimelineRowProps = Pick<ViewProps, 'onLayout'> & { label: ReactNode; children: ReactNode };

/** A time label beside its content. With large text the label moves above, so the content keeps its width. */
export function TimelineRow({ label, children, onLayout }: TimelineRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isStacked = fontScale > COMPACT_MAX_FONT_SCALE;
  return (
    <View onLayout={onLayout} style={isStacked ? styles.stack : styles.row}>
      <View style={!isStacked && { width: LABEL_WIDTH * fontScale }}>{label}</View>
      <View style={!isStacked && styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stack: { gap: SPACING.xs },
  content: { flex: 1, justifyContent: 'center' },
});
