import { formatWeekdayDate, type ScheduleDay, type Session } from '@tutor/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactElement } from 'react';
import { Button, Column } from '../../ui';
import { useDisplay } from '../../workspace';
import { CancelSessionsSheet } from '../sessions/cancel-sessions-sheet';

/** Cancels the scheduled sessions that start on `day`, with one reason. */
export function CancelDayButton({ day }: { day: ScheduleDay }): ReactElement {
  const { today } = useDisplay();
  const [sessionsToCancel, setSessionsToCancel] = useState<Session[] | null>(null);
  const scheduledSessions = day.entries
    .filter(({ session, isContinuation }) => session.status === 'scheduled' && !isContinuation)
    .map(({ session }) => session);

  return (
    <>
      {scheduledSessions.length > 0 && (
        <Column align="center">
          <Button
            compact
            variant="text"
            icon={CalendarX}
            label="Cancel this day"
            onPress={() => setSessionsToCancel(scheduledSessions)}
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
