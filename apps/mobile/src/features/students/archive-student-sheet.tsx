import {
  countActiveCredits,
  formatCount,
  formatMoney,
  formatRelativeInstant,
  type Session,
  type Student,
} from '@tutor/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ticket from 'lucide-react-native/icons/ticket';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { Button, ListRow, RowGroup, Sheet, Text, useOverlays } from '../../ui';
import { useDisplay, useNow, useReplica } from '../../workspace';
import { sumAmountsDue } from '../payments/selectors';
import { listUpcomingSessions } from '../sessions/selectors';
import { useStudentStatusActions } from './use-student-status-actions';

const MAX_LISTED_SESSION_COUNT = 2;

export function ArchiveStudentSheet({ student, onClose }: { student: Student; onClose: () => void }): ReactElement {
  const replica = useReplica();
  const display = useDisplay();
  const { runAction } = useOverlays();
  const { archiveStudent } = useStudentStatusActions(student);
  const sessions = listUpcomingSessions(replica, student.id, useNow());
  const sessionPackages = replica.listRowsByField('packages', 'studentId', student.id);
  const creditCount = countActiveCredits(sessionPackages, display.today);

  const sessionLines = sessions
    .slice(0, MAX_LISTED_SESSION_COUNT)
    .map(({ startsAt }) => formatRelativeInstant(startsAt, display));
  if (sessions.length > sessionLines.length) sessionLines.push(`and ${sessions.length - sessionLines.length} more`);

  function confirmArchive(sessionsToCancel: readonly Session[]): void {
    onClose();
    runAction(() => archiveStudent(sessionsToCancel));
  }

  return (
    <Sheet
      title={`Archive ${student.name}?`}
      onClose={onClose}
      footer={
        <>
          {sessions.length > 0 ? (
            <>
              <Button
                label={`Archive and cancel ${formatCount(sessions.length, 'session')}`}
                onPress={() => confirmArchive(sessions)}
              />
              <Button variant="tonal" label="Archive and keep sessions" onPress={() => confirmArchive([])} />
            </>
          ) : (
            <Button label="Archive" onPress={() => confirmArchive([])} />
          )}
          <Button variant="neutral" label="Not now" onPress={onClose} />
        </>
      }
    >
      <Text color="onSurfaceVariant">
        They leave your active list and keep their history. You can restore them at any time.
      </Text>
      <RowGroup>
        <ListRow
          icon={CalendarDays}
          title={sessions.length > 0 ? formatCount(sessions.length, 'upcoming session') : 'No upcoming sessions'}
          subtitle={sessionLines.join('\n')}
        />
        <ListRow
          icon={Ticket}
          title={creditCount > 0 ? formatCount(creditCount, 'unused credit') : 'No unused credits'}
        />
        {sumAmountsDue(replica, sessionPackages).map(({ amount, currency }) => (
          <ListRow key={currency} icon={Wallet} color="warning" title={`${formatMoney(amount, currency)} still due`} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
