import type { Student } from '@tutor/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Column, Row, Text } from '../../ui';
import { useReplica } from '../../workspace';
import { AmountDueChip } from '../payments/amount-due-chip';
import { sumAmountsDue } from '../payments/selectors';
import { SyncMark } from '../sync-status/sync-mark';
import { CreditChip } from './credit-chip';
import { StudentStatusChip } from './student-status-chip';

const AVATAR_SIZE = 68;

/** The name, level, status, credits and amounts due. */
export function StudentSummary({ student }: { student: Student }): ReactElement {
  const replica = useReplica();
  const sessionPackages = replica.listRowsByField('packages', 'studentId', student.id);
  return (
    <Row gap="md" align="flex-start">
      <Avatar person={student} size={AVATAR_SIZE} />
      <Column grow gap="xs" justify="center" style={styles.text}>
        <Column>
          <Text role="heading" variant="title">
            {student.name}
          </Text>
          {student.level ? <Text color="onSurfaceVariant">{student.level}</Text> : null}
        </Column>
        <Row wrap gap="xs">
          <StudentStatusChip status={student.status} />
          <CreditChip student={student} />
          {sumAmountsDue(replica, sessionPackages).map((amountDue) => (
            <AmountDueChip key={amountDue.currency} {...amountDue} />
          ))}
          <SyncMark rowId={student.id} />
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { minHeight: AVATAR_SIZE } });
