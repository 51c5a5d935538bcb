import { STATUS_LABELS, type ColumnPosition, type ScheduleEntry } from '@tutor/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import {
  COMPACT_MAX_FONT_SCALE,
  getStudentColors,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  TEXT_STYLES,
  useAppTheme,
  usePressGuard,
} from '../../ui';
import { useDisplay } from '../../workspace';
import { describeEntryTime, formatMinuteOfDay } from './descriptions';
import { getRangePosition } from './week-grid-metrics';

const LINE_HEIGHT = TEXT_STYLES.caption.lineHeight;
const TEXT_PROPS = { numberOfLines: 1, ellipsizeMode: 'clip', maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE } as const;

type WeekBlockProps = ScheduleEntry & ColumnPosition & { studentName: string; spokenDate: string };

/** A week mounts dozens of blocks during a swipe, so a block uses plain views in place of the kit's components. */
export const WeekBlock = memo(function WeekBlock({ studentName, spokenDate, ...entry }: WeekBlockProps) {
  const display = useDisplay();
  const { session, columnIndex, columnCount } = entry;
  const { text: color, fill } = getStudentColors(useAppTheme(), session.studentId);
  const { top, height } = getRangePosition(entry);
  const isFullWidth = columnCount === 1;
  const showsTime = isFullWidth && !entry.isContinuation && height >= 3 * LINE_HEIGHT;
  // A later block is hit-tested first, so extending the touch target upward would cover the previous block.
  const hitSlop = { bottom: Math.max(0, MIN_TOUCH_SIZE - height) };
  const statusLabel = STATUS_LABELS[session.status];
  const openSession = usePressGuard(() => router.push(`/sessions/${session.id}`));

  return (
    <Pressable
      role="button"
      aria-label={`${studentName}, ${spokenDate}, ${describeEntryTime(entry, display)}, ${statusLabel}`}
      hitSlop={hitSlop}
      onPress={openSession}
      style={({ pressed }) => [
        styles.position,
        { top, height, left: `${(100 * columnIndex) / columnCount}%`, width: `${100 / columnCount}%` },
        pressed && styles.pressed,
      ]}
    >
      <View style={[styles.block, height >= 2 * LINE_HEIGHT && styles.tallBlock, { backgroundColor: fill }]}>
        <Text
          {...TEXT_PROPS}
          style={[TEXT_STYLES.captionStrong, { color }, session.status === 'no_show' && styles.noShow]}
        >
          {isFullWidth ? studentName.split(' ')[0] : Array.from(studentName)[0]}
        </Text>
        {showsTime && (
          <Text {...TEXT_PROPS} style={[TEXT_STYLES.caption, { color }]}>
            {formatMinuteOfDay(entry.startMinute, display).replace(/\s[AP]M$/, '')}
          </Text>
        )}
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  position: { position: 'absolute', paddingHorizontal: 1, paddingTop: 1 },
  pressed: { opacity: 0.6 },
  block: { flex: 1, paddingLeft: SPACING.xs, borderRadius: RADII.block, overflow: 'hidden' },
  tallBlock: { paddingTop: SPACING.xs },
  noShow: { textDecorationLine: 'line-through' },
});
