import type { Session } from '@tutor/domain';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { ActionSheet, Button, Row } from '../../../ui';
import { useSessionCompletion } from '../use-session-completion';
import { useSessionStatus } from '../use-session-status';
import { CancelSessionSheet } from './cancel-session-sheet';

/** The footer of the session detail, with the sheets that its buttons open. */
export function StatusActions({ session }: { session: Session }): ReactElement {
  const { completeSession, completionSheet } = useSessionCompletion();
  const { changeStatus } = useSessionStatus();
  const [openSheet, setOpenSheet] = useState<'status' | 'cancel' | null>(null);
  const { status, studentId, durationMin } = session;

  const closeSheet = (): void => setOpenSheet(null);
  const markCompleted = (): void => completeSession(session);
  const markNoShow = (): void => changeStatus(session, { status: 'no_show' });
  const markScheduled = (): void => changeStatus(session, { status: 'scheduled' });
  const corrections = [
    { status: 'completed', label: 'Mark completed', icon: Check, onPress: markCompleted },
    { status: 'no_show', label: 'Mark as no-show', icon: UserX, onPress: markNoShow },
    { status: 'scheduled', label: 'Back to scheduled', icon: RotateCcw, onPress: markScheduled },
  ].filter((correction) => correction.status !== status);

  return (
    <>
      {status === 'scheduled' && <Button icon={Check} label="Mark completed" onPress={markCompleted} />}
      {status === 'cancelled' ? (
        <Row align="stretch">
          <Button compact grow variant="neutral" label="Restore session" onPress={markScheduled} />
          <Button
            compact
            grow
            variant="tonal"
            label="Book a makeup"
            onPress={() => router.push(`/sessions/new?studentId=${studentId}&durationMin=${durationMin}`)}
          />
        </Row>
      ) : (
        <Row align="stretch">
          {status === 'scheduled' ? (
            <Button compact grow variant="neutral" label="No-show" onPress={markNoShow} />
          ) : (
            <Button compact grow variant="neutral" label="Change status" onPress={() => setOpenSheet('status')} />
          )}
          <Button compact grow variant="danger" label="Cancel session" onPress={() => setOpenSheet('cancel')} />
        </Row>
      )}
      {openSheet === 'status' && <ActionSheet title="Change status" actions={corrections} onClose={closeSheet} />}
      {openSheet === 'cancel' && <CancelSessionSheet session={session} onClose={closeSheet} />}
      {completionSheet}
    </>
  );
}
