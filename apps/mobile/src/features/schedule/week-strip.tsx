import { formatLocalDate, type LocalDate } from '@tutor/domain';
import { memo } from 'react';
import { View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, createThemedStyles, RADII, SPACING, Text, Touchable } from '../../ui';
import { useDisplay } from '../../workspace';
import { describeDay } from './descriptions';
import { useScheduleWeek } from './use-schedule-week';

export const WEEK_STRIP_HEIGHT = 62;
const MAX_DOT_COUNT = 4;

type WeekStripProps = {
  weekStartDate: LocalDate;
  /** Null for a week that does not contain the selected date. */
  selectedDate: LocalDate | null;
  onSelectDate: (date: LocalDate) => void;
};

export const WeekStrip = memo(function WeekStrip({ weekStartDate, selectedDate, onSelectDate }: WeekStripProps) {
  const styles = useStyles();
  const days = useScheduleWeek(weekStartDate);
  return (
    <View style={styles.strip}>
      {days.map(({ date, sessionCount }) => (
        <StripDay
          key={date}
          date={date}
          sessionCount={sessionCount}
          isSelected={date === selectedDate}
          onSelectDate={onSelectDate}
        />
      ))}
    </View>
  );
});

type StripDayProps = Pick<WeekStripProps, 'onSelectDate'> & {
  date: LocalDate;
  sessionCount: number;
  isSelected: boolean;
};

const StripDay = memo(function StripDay({ date, sessionCount, isSelected, onSelectDate }: StripDayProps) {
  const styles = useStyles();
  const numberColor = date === useDisplay().today ? 'primary' : 'onSurface';
  return (
    <Touchable
      aria-label={describeDay({ date, sessionCount })}
      aria-selected={isSelected}
      onPress={() => onSelectDate(date)}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text
        variant="caption"
        color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {formatLocalDate(date, 'dd').charAt(0)}
      </Text>
      <Text
        variant="heading"
        color={isSelected ? 'onPrimary' : numberColor}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {formatLocalDate(date, 'D')}
      </Text>
      <View style={styles.dots}>
        {Array.from({ length: Math.min(sessionCount, MAX_DOT_COUNT) }, (_, index) => (
          <View key={index} style={[styles.dot, isSelected && styles.selectedDot]} />
        ))}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  strip: { height: WEEK_STRIP_HEIGHT, flexDirection: 'row', gap: SPACING.xxs, paddingHorizontal: SPACING.lg },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.button },
  selectedDay: { backgroundColor: colors.primary },
  dots: { height: SPACING.xs, marginTop: SPACING.xxs, flexDirection: 'row', gap: SPACING.xxs },
  dot: { width: SPACING.xs, height: SPACING.xs, borderRadius: RADII.full, backgroundColor: colors.outline },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
