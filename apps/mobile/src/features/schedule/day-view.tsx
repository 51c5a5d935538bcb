import { DAYS_PER_WEEK } from '@tutor/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../ui';
import { DatePager } from './date-pager';
import { DayPage } from './day-page';
import { ScheduleBanners } from './schedule-banners';
import type { ScheduleNavigation } from './use-schedule-navigation';
import { WEEK_STRIP_HEIGHT, WeekStrip } from './week-strip';

export function DayView({ navigation }: { navigation: ScheduleNavigation }): ReactElement {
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
      <ScheduleBanners showsWrapUp />
      <DatePager
        date={selectedDate}
        daysPerPage={1}
        onDateChange={selectDate}
        style={styles.pages}
        renderPage={(date) => <DayPage date={date} onSelectDate={selectDate} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { height: WEEK_STRIP_HEIGHT, marginVertical: SPACING.xs },
  pages: { flex: 1 },
});
