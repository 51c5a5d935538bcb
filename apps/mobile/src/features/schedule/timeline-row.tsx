import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { SPACING } from '../../ui';

const LABEL_WIDTH = 74;
const MIN_CONTENT_WIDTH = 230;

type TimelineRowProps = Pick<ViewProps, 'onLayout'> & { label: ReactNode; children: ReactNode };

/** A time label beside its content. With large text the content wraps below the label and keeps its width. */
export function TimelineRow({ label, children, onLayout }: TimelineRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View onLayout={onLayout} style={styles.row}>
      <View style={{ minWidth: LABEL_WIDTH * fontScale }}>{label}</View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  content: { flexGrow: 1, flexBasis: MIN_CONTENT_WIDTH, justifyContent: 'center' },
});
