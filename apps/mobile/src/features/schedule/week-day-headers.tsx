import { formatLocalDate, type LocalDate, type ScheduleDay } from '@tutor/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, createThemedStyles, RADII, SPACING, Text, Touchable } from '../../ui';
import { useDisplay } from '../../workspace';
import { describeDay } from './descriptions';
import { HOUR_LABEL_WIDTH } from './week-grid-metrics';

type WeekDayHeadersProps = { days: readonly ScheduleDay[]; onOpenDay: (date: LocalDate) => void };

export function WeekDayHeaders({ days, onOpenDay }: WeekDayHeadersProps): ReactElement {
  const styles = useStyles();
  const { today } = useDisplay();
  return (
    <View style={styles.row}>
      {days.map((day, index) => (
        // The index is the key, so a swipe updates the seven headers and mounts none.
        <Touchable key={index} aria-label={describeDay(day)} onPress={() => onOpenDay(day.date)} style={styles.day}>
          <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {formatLocalDate(day.date, 'ddd')}
          </Text>
          <View style={[styles.dayNumber, day.date === today && styles.todayNumber]}>
            <Text
              variant="rowTitle"
              color={day.date === today ? 'onPrimary' : 'onSurface'}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {formatLocalDate(day.date, 'D')}
            </Text>
          </View>
          <View style={styles.count}>
            <Text variant="captionStrong" color="onSurfaceVariant" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {day.sessionCount}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    paddingLeft: HOUR_LABEL_WIDTH,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xxs, paddingVertical: SPACING.sm, borderRadius: RADII.chip },
  dayNumber: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center' },
  todayNumber: { borderRadius: RADII.full, backgroundColor: colors.primary },
  count: { paddingHorizontal: 7, paddingVertical: 1, borderRadius: RADII.full, backgroundColor: colors.surfaceVariant },
}));
