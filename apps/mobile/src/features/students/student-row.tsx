import { countActiveCredits, formatRelativeInstant, type Student } from '@tutor/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Avatar, Column, ListRow, Row, StatusChip, type Tone } from '../../ui';
import { useDisplay, useNow, useReplica } from '../../workspace';
import { listUpcomingSessions } from '../sessions/selectors';
import { SyncMark } from '../sync-status/sync-mark';

export function StudentRow({ student }: { student: Student }): ReactElement {
  const replica = useReplica();
  const display = useDisplay();
  const [nextSession] = listUpcomingSessions(replica, student.id, useNow());
  const sessionPackages = replica.listRowsByField('packages', 'studentId', student.id);
  const creditCount = countActiveCredits(sessionPackages, display.today);

  return (
    <ListRow
      title={student.name}
      subtitle={nextSession ? formatRelativeInstant(nextSession.startsAt, display) : 'No upcoming session'}
      leading={<Avatar person={student} />}
      trailing={
        <Row>
          <SyncMark rowId={student.id} />
          <Column gap="xs" align="flex-end">
            {student.status === 'invited' && <StatusChip label="Invited" tone="info" />}
            <StatusChip
              label={`${creditCount} left`}
              tone={sessionPackages.length > 0 ? getCreditTone(creditCount) : 'neutral'}
            />
          </Column>
        </Row>
      }
      onPress={() => router.push(`/students/${student.id}`)}
    />
  );
}

function getCreditTone(creditCount: number): Tone {
  if (creditCount === 0) return 'error';
  return creditCount === 1 ? 'warning' : 'primary';
}
