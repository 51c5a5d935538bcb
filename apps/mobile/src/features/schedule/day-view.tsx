import { DAYS_PER_WEEK } from '@tutor/domain';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../ui';
import { DatePager } from './date-pager';
import { DayPage } from './day-page';
import { ScheduleBanners } from './schedule-banners';
import type { ScheduleNavigation } from './use-schedule-navigation';
import { WEEK_STRIP_HEIGHT, WeekStrip } from './week-strip';

export const DayView = memo(function DayView({ navigation }: { navigation: ScheduleNavigation }) {
  const { selectedDate, weekStartDate, selectDate, selectWeek } = navigation;
  return (
    <>
      <DatePager
        date={weekStartDate}
        daysPerPage={DAYS_PER_WEEK}
        onDateChange={selectWeek}
        style={styles.strip}
        renderPage={(date) => (
          <WeekStrip
            weekStartDate={date}
            selectedDate={date === weekStartDate ? selectedDate : null}
            onSelectDate={selectDate}
          />
        )}
      />
      <ScheduleBanners />
      <DatePager
        date={selectedDate}
        daysPerPage={1}
        onDateChange={selectDate}
        style={styles.pages}
        renderPage={(date) => <DayPage date={date} />}
      />
    </>
  );
});

const styles = StyleSheet.create({
  strip: { height: WEEK_STRIP_HEIGHT, marginVertical: SPACING.xs },
  pages: { flex: 1 },
});
