import { DAYS_PER_WEEK, type LocalDate } from '@tutor/domain';
import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, FLOATING_BUTTON_CLEARANCE, SPACING, Text, TEXT_STYLES } from '../../ui';
import { useDisplay } from '../../workspace';
import { DatePager } from './date-pager';
import { formatMinuteOfDay } from './descriptions';
import { ScheduleRefreshControl } from './schedule-refresh-control';
import { useInitialScroll } from './use-initial-scroll';
import { convertMinuteToOffset, GRID_HEIGHT, HOUR_HEIGHT, HOUR_LABEL_WIDTH } from './week-grid-metrics';
import { WeekPage } from './week-page';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

const renderWeekPage = (weekStartDate: LocalDate): ReactElement => <WeekPage weekStartDate={weekStartDate} />;

type WeekGridProps = {
  weekStartDate: LocalDate;
  /** The minute of the day that the grid opens at. */
  initialMinute: number;
  onSelectWeek: (weekStartDate: LocalDate) => void;
};

/** The weeks page inside one vertical scroll view, so they share its position and its hour lines. */
export const WeekGrid = memo(function WeekGrid({ weekStartDate, initialMinute, onSelectWeek }: WeekGridProps) {
  const styles = useStyles();
  const { scrollViewRef, scrollOnce } = useInitialScroll();

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.content}
      onContentSizeChange={() => scrollOnce(convertMinuteToOffset(initialMinute) - SPACING.lg)}
      refreshControl={<ScheduleRefreshControl />}
    >
      <HourLines />
      <DatePager
        date={weekStartDate}
        daysPerPage={DAYS_PER_WEEK}
        onDateChange={onSelectWeek}
        renderPage={renderWeekPage}
        marginLeft={HOUR_LABEL_WIDTH}
        style={styles.pager}
      />
    </ScrollView>
  );
});

const HourLines = memo(function HourLines() {
  const styles = useStyles();
  const display = useDisplay();
  return (
    <View aria-hidden>
      {HOURS.map((hour) => (
        <View key={hour} style={styles.hour}>
          <Text
            variant="caption"
            color="onSurfaceVariant"
            align="right"
            allowFontScaling={false}
            style={styles.hourLabel}
          >
            {hour > 0 && formatMinuteOfDay(hour * 60, display).replace(/:00(?=\s)/, '')}
          </Text>
          <View style={styles.hourCell} />
        </View>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  pager: { position: 'absolute', top: 0, left: 0, right: 0, height: GRID_HEIGHT },
  hour: { height: HOUR_HEIGHT, flexDirection: 'row' },
  hourLabel: { width: HOUR_LABEL_WIDTH, top: -TEXT_STYLES.caption.lineHeight / 2, paddingRight: SPACING.xs },
  hourCell: { flex: 1, borderTopWidth: 1, borderTopColor: colors.outlineVariant, backgroundColor: colors.surface },
}));
