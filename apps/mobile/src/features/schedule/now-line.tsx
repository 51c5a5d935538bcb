import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADII } from '../../ui';

export const NOW_LINE_HEIGHT = 8;

export function NowLine({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      <View style={styles.dot} />
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexDirection: 'row', alignItems: 'center', marginLeft: -NOW_LINE_HEIGHT / 2, pointerEvents: 'none' },
  dot: { width: NOW_LINE_HEIGHT, height: NOW_LINE_HEIGHT, borderRadius: RADII.full, backgroundColor: colors.error },
  line: { flex: 1, height: 2, backgroundColor: colors.error },
}));
