import { formatRelativeInstant, type Student } from '@tutor/domain';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Avatar, Column, ListRow } from '../../ui';
import { useDisplay, useNow, useReplica } from '../../workspace';
import { listUpcomingSessions } from '../sessions/selectors';
import { SyncMark } from '../sync-status/sync-mark';
import { CreditChip } from './credit-chip';
import { StudentStatusChip } from './student-status-chip';

export const StudentRow = memo(function StudentRow({ student }: { student: Student }): ReactElement {
  const replica = useReplica();
  const display = useDisplay();
  const [nextSession] = listUpcomingSessions(replica, student.id, useNow());

  return (
    <ListRow
      title={student.name}
      subtitle={nextSession ? formatRelativeInstant(nextSession.startsAt, display) : 'No upcoming session'}
      leading={<Avatar person={student} />}
      trailing={
        <>
          <SyncMark rowId={student.id} />
          <Column gap="xs" align="flex-end">
            {student.status === 'invited' && <StudentStatusChip status="invited" />}
            <CreditChip compact sessionPackages={replica.listRowsByField('packages', 'studentId', student.id)} />
          </Column>
        </>
      }
      onPress={() => router.push(`/students/${student.id}`)}
    />
  );
});
