import { formatMoney, PAYMENT_METHOD_LABELS } from '@tutor/domain';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { Button, ListRow, RowGroup, useOverlays } from '../../ui';
import { useEnqueueMutation, useReplica } from '../../workspace';
import { deletePaymentMutation } from './mutations';

/** Confirms a payment and offers Undo inside a sheet. Renders nothing when the payment does not exist. */
export function RecordedPaymentRow({ paymentId }: { paymentId: string | null }): ReactElement | null {
  const replica = useReplica();
  const { runAction } = useOverlays();
  const enqueueMutation = useEnqueueMutation();
  const payment = replica.findRow('payments', paymentId);
  if (!payment) return null;

  const { id, packageId, amount, method } = payment;
  const { currency } = replica.getRow('packages', packageId);
  return (
    <RowGroup>
      <ListRow
        icon={Wallet}
        title={`${formatMoney(amount, currency)} payment recorded`}
        subtitle={PAYMENT_METHOD_LABELS[method]}
        trailing={
          <Button
            compact
            variant="text"
            label="Undo"
            accessibilityLabel="Undo payment"
            onPress={() => runAction(() => enqueueMutation(deletePaymentMutation, { id }))}
          />
        }
      />
    </RowGroup>
  );
}
