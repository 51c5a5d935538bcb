import { formatDayCaption, formatDayName, formatWeekCaption, formatWeekName } from '@tutor/domain';
import type { ReactElement } from 'react';
import { FloatingButton, Screen } from '../../ui';
import { useDisplay } from '../../workspace';
import { DayView } from './day-view';
import { openSessionEditor } from './open-session-editor';
import { ScheduleHeader } from './schedule-header';
import { TodayButton } from './today-button';
import { useScheduleNavigation } from './use-schedule-navigation';
import { useScheduleWeek } from './use-schedule-week';
import { WeekView } from './week-view';

export function ScheduleScreen(): ReactElement {
  const { today } = useDisplay();
  const navigation = useScheduleNavigation();
  const { mode, selectedDate, weekStartDate } = navigation;
  const days = useScheduleWeek(weekStartDate);
  const isTodayVisible = mode === 'day' ? selectedDate === today : days.some(({ date }) => date === today);
  const heading =
    mode === 'day'
      ? { title: formatDayName(selectedDate, today), caption: formatDayCaption(selectedDate, today) }
      : { title: formatWeekName(weekStartDate), caption: formatWeekCaption(days, today) };

  return (
    <Screen scrollable={false} header={<ScheduleHeader {...heading} navigation={navigation} />}>
      {mode === 'day' ? <DayView navigation={navigation} /> : <WeekView navigation={navigation} days={days} />}
      {!isTodayVisible && <TodayButton onPress={() => navigation.selectDate(today)} />}
      <FloatingButton label="New session" onPress={() => openSessionEditor({ date: selectedDate })} />
    </Screen>
  );
}
