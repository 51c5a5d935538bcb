import { formatUpcomingInstant, type ScheduleDay } from '@tutor/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { Button, EmptyState } from '../../ui';
import { useDisplay, useNow, useReplica } from '../../workspace';
import { openSessionEditor } from './open-session-editor';
import { findNextScheduledSession } from './selectors';

export const EMPTY_SCHEDULE_TITLE = 'No sessions scheduled';

export function DayEmptyState({ day }: { day: ScheduleDay }): ReactElement {
  const replica = useReplica();
  const display = useDisplay();
  const now = useNow();
  const nextSession = findNextScheduledSession(replica, day.interval.end > now ? day.interval.end : now);
  const studentName = replica.findRow('students', nextSession?.studentId)?.name;
  const message = nextSession
    ? `Your next one is ${formatUpcomingInstant(nextSession.startsAt, display)} with ${studentName}.`
    : 'Sessions you book for this day appear here.';

  return (
    <EmptyState icon={CalendarDays} title={EMPTY_SCHEDULE_TITLE} message={message}>
      <Button compact variant="tonal" label="Book a session" onPress={() => openSessionEditor({ date: day.date })} />
    </EmptyState>
  );
}
