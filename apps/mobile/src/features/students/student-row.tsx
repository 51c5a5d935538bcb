import { formatRelativeInstant, type Student } from '@tutor/domain';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Column, ListRow, SPACING } from '../../ui';
import { useDisplay, useNow, useReplica } from '../../workspace';
import { listUpcomingSessions } from '../sessions/selectors';
import { SyncMark } from '../sync-status/sync-mark';
import { CreditChip } from './credit-chip';
import { StudentStatusChip } from './student-status-chip';

export const StudentRow = memo(function StudentRow({ student }: { student: Student }): ReactElement {
  const display = useDisplay();
  const [nextSession] = listUpcomingSessions(useReplica(), student.id, useNow());

  return (
    <ListRow
      title={student.name}
      subtitle={nextSession ? formatRelativeInstant(nextSession.startsAt, display) : 'No upcoming session'}
      leading={<Avatar person={student} />}
      trailing={
        <>
          <SyncMark rowId={student.id} />
          <Column gap="xs" align="flex-end" style={styles.chips}>
            {student.status === 'invited' && <StudentStatusChip status="invited" />}
            <CreditChip compact student={student} />
          </Column>
        </>
      }
      onPress={() => router.push(`/students/${student.id}`)}
    />
  );
});

// Two chips extend into the row's padding, so every row has the same height.
const styles = StyleSheet.create({ chips: { marginVertical: -SPACING.xs } });
