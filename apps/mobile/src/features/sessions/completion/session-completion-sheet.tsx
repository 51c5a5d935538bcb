import { getRemainingCredits, type SessionPackage } from '@tutor/domain';
import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { Button, Column, CreditMeter, Row, Sheet, Text } from '../../../ui';
import { useReplica } from '../../../workspace';
import { PaymentSheet } from '../../payments/payment-sheet';
import { RecordedPaymentRow } from '../../payments/recorded-payment-row';
import { formatUsage } from '../../session-packages/package-text';
import { countBookedSessions } from '../../session-packages/selectors';
import { CompletionHeader } from './completion-header';
import { CompletionNextSteps } from './completion-next-steps';

type SessionCompletionSheetProps = { sessionId: string; onUndo: () => void; onClose: () => void };

export function SessionCompletionSheet({
  sessionId,
  onUndo,
  onClose,
}: SessionCompletionSheetProps): ReactElement | null {
  const replica = useReplica();
  const [paymentPackageId, setPaymentPackageId] = useState<string | null>(null);
  const [recordedPaymentId, setRecordedPaymentId] = useState<string | null>(null);
  const session = replica.findRow('sessions', sessionId);
  if (session?.status !== 'completed') return null;
  const sessionPackage = replica.findRow('packages', session.packageId);

  function openRecordEditor(): void {
    onClose();
    router.push(`/records/new?sessionId=${sessionId}`);
  }

  return (
    <>
      <Sheet
        title="Session completed"
        header={<CompletionHeader session={session} sessionPackage={sessionPackage} onUndo={onUndo} />}
        footer={
          <>
            <Button icon={NotebookPen} label="Add session record" onPress={openRecordEditor} />
            <Button variant="neutral" label="Done" onPress={onClose} />
          </>
        }
        onClose={onClose}
      >
        {sessionPackage && session.creditUsed && <CreditBalance sessionPackage={sessionPackage} />}
        <RecordedPaymentRow paymentId={recordedPaymentId} />
        <CompletionNextSteps
          session={session}
          sessionPackage={sessionPackage}
          onRecordPayment={setPaymentPackageId}
          onClose={onClose}
        />
      </Sheet>
      {paymentPackageId !== null && (
        <PaymentSheet
          packageId={paymentPackageId}
          onSaved={setRecordedPaymentId}
          onClose={() => setPaymentPackageId(null)}
        />
      )}
    </>
  );
}

function CreditBalance({ sessionPackage }: { sessionPackage: SessionPackage }): ReactElement {
  const { id, usedSessions, totalSessions } = sessionPackage;
  const bookedCount = countBookedSessions(useReplica(), id);
  const remainingCount = getRemainingCredits(sessionPackage);
  return (
    <Column gap="sm">
      <CreditMeter animatesLastUsed totalCount={totalSessions} usedCount={usedSessions} bookedCount={bookedCount} />
      <Row justify="space-between">
        <Text variant="secondary" color="onSurfaceVariant">
          {formatUsage(sessionPackage)}
        </Text>
        <Text variant="secondary" color={remainingCount === 0 ? 'warning' : 'onSurfaceVariant'}>
          {remainingCount === 0 ? 'Exhausted' : `${remainingCount} left`}
        </Text>
      </Row>
    </Column>
  );
}
