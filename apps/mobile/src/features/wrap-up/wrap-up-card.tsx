import { formatIntervalTimes, getSessionInterval, hasUsableCredit, type Session } from '@tutor/domain';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Button, Card, Column, ListRow, Row, SPACING } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { useSessionStatus } from '../sessions/use-session-status';

type WrapUpCardProps = {
  session: Session;
  /** Replaces the one-tap completion when the linked package has no usable credit, or only an unlinked one has. */
  onCompleteWithoutCredit: (session: Session) => void;
};

export function WrapUpCard({ session, onCompleteWithoutCredit }: WrapUpCardProps): ReactElement {
  const replica = useReplica();
  const display = useDisplay();
  const { changeStatus } = useSessionStatus();
  const student = replica.getRow('students', session.studentId);

  function needsPackageChoice(): boolean {
    const sessionPackage = replica.findRow('packages', session.packageId);
    if (sessionPackage) return !hasUsableCredit(sessionPackage, session, display.timeZone);
    return replica
      .listRowsByField('packages', 'studentId', student.id)
      .some((otherPackage) => hasUsableCredit(otherPackage, session, display.timeZone));
  }

  function completeSession(): void {
    if (needsPackageChoice()) onCompleteWithoutCredit(session);
    else changeStatus(session, { status: 'completed' });
  }

  return (
    <Card style={styles.card}>
      <ListRow
        title={student.name}
        subtitle={`${formatIntervalTimes(getSessionInterval(session), display)} · ${session.type}`}
        leading={<Avatar person={student} size={40} />}
        onPress={() => router.push(`/sessions/${session.id}`)}
      />
      <Row wrap style={styles.actions}>
        <Column style={styles.action}>
          <Button
            compact
            variant="neutral"
            icon={UserX}
            label="No-show"
            accessibilityLabel={`No-show: ${student.name}`}
            onPress={() => changeStatus(session, { status: 'no_show' })}
          />
        </Column>
        <Column style={styles.action}>
          <Button
            compact
            variant="tonal"
            icon={Check}
            label="Completed"
            accessibilityLabel={`Completed: ${student.name}`}
            onPress={completeSession}
          />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  action: { flexGrow: 1, minWidth: '45%' },
  actions: { paddingHorizontal: 14, paddingBottom: SPACING.md },
});
