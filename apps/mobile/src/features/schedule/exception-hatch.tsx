import type { MinuteRange } from '@tutor/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COMPACT_MAX_FONT_SCALE, createThemedStyles, SPACING, Text, useAppTheme } from '../../ui';
import { convertMinuteToOffset, getRangePosition } from './week-grid-metrics';

const LINE_SPACING = 9;
/** Wider than a column on any device; the view clips the rest. */
const LINE_WIDTH = 200;
/** Time off that starts at night is labelled here, where the grid is usually scrolled to. */
const MORNING_MINUTE = 9 * 60;

export function ExceptionHatch({ range }: { range: MinuteRange }): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const position = getRangePosition(range);
  const lineCount = Math.ceil((position.height + LINE_WIDTH) / LINE_SPACING);
  const pathData = Array.from(
    { length: lineCount },
    (_, index) => `M0 ${index * LINE_SPACING}l${LINE_WIDTH} -${LINE_WIDTH}`,
  );
  const coversMorning = range.startMinute < MORNING_MINUTE && range.endMinute >= MORNING_MINUTE + 60;
  const labelOffset = coversMorning ? convertMinuteToOffset(MORNING_MINUTE) - position.top : 0;

  return (
    <View style={[styles.hatch, position]}>
      <Svg width="100%" height={position.height} style={StyleSheet.absoluteFill}>
        <Path d={pathData.join('')} stroke={colors.outline} strokeOpacity={0.35} />
      </Svg>
      <Text
        variant="captionStrong"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={[styles.label, { marginTop: labelOffset }]}
      >
        Time off
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hatch: {
    position: 'absolute',
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.surfaceVariant,
  },
  label: { padding: SPACING.xs },
}));
