import { formatWeekdayDate, getSessionInterval, type ScheduleDay, type Session } from '@tutor/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactElement } from 'react';
import { Button, Column } from '../../ui';
import { useDisplay, useNow } from '../../workspace';
import { CancelSessionsSheet } from '../sessions/cancel-sessions-sheet';

/** Cancels the scheduled sessions that start on `day`, with one reason. */
export function CancelDayButton({ day }: { day: ScheduleDay }): ReactElement {
  const { today } = useDisplay();
  const now = useNow();
  const [sessionsToCancel, setSessionsToCancel] = useState<Session[] | null>(null);
  const scheduledSessions = day.entries
    .filter(({ session, isContinuation }) => session.status === 'scheduled' && !isContinuation)
    .map(({ session }) => session);
  // When a day is cancelled partway through, its ended sessions have taken place, even if they are not marked yet.
  const remainingSessions = scheduledSessions.filter((session) => getSessionInterval(session).end > now);
  const isPartialDay = remainingSessions.length > 0 && remainingSessions.length < scheduledSessions.length;

  return (
    <>
      {scheduledSessions.length > 0 && (
        <Column align="center">
          <Button
            compact
            variant="text"
            icon={CalendarX}
            label={isPartialDay ? 'Cancel rest of day' : 'Cancel this day'}
            onPress={() => setSessionsToCancel(isPartialDay ? remainingSessions : scheduledSessions)}
          />
        </Column>
      )}
      {sessionsToCancel && (
        <CancelSessionsSheet
          title={`Cancel ${formatWeekdayDate(day.date, today)}`}
          sessions={sessionsToCancel}
          onClose={() => setSessionsToCancel(null)}
        />
      )}
    </>
  );
}
