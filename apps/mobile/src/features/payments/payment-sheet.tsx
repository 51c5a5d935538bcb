import { formatMoney, type PaymentDetails } from '@tutor/domain';
import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import { useOverlays } from '../../ui';
import { useDisplay, useEnqueueMutation, useNewRowId, useRejectedInput, useReplica } from '../../workspace';
import { createPaymentMutation, deletePaymentMutation } from './mutations';
import { PaymentFormSheet } from './payment-form-sheet';
import { findLastPaymentMethod, getPackageAmountDue } from './selectors';

type PaymentSheetProps = {
  packageId: string;
  /** Replaces the snackbar, which would cover a sheet below this one. That sheet shows a `RecordedPaymentRow`. */
  onSaved?: (paymentId: string) => void;
  onClose: () => void;
};

/** Records a payment. It opens with the full amount due, today's date and the student's last method. */
export function PaymentSheet({ packageId, onSaved, onClose }: PaymentSheetProps): ReactElement | null {
  const replica = useReplica();
  const { today } = useDisplay();
  const { device } = useAdapters();
  const { showSnackbar } = useOverlays();
  const enqueueMutation = useEnqueueMutation();
  const rejectedInput = useRejectedInput(createPaymentMutation);
  const generatedId = useNewRowId();
  const id = rejectedInput?.id ?? generatedId;
  const sessionPackage = replica.findRow('packages', packageId);
  if (!sessionPackage) return null;
  const { currency, studentId } = sessionPackage;

  async function savePayment(details: PaymentDetails): Promise<void> {
    await enqueueMutation(createPaymentMutation, { id, packageId, currency, ...details });
    device.playSuccessHaptic();
    onClose();
    const message = `${formatMoney(details.amount, currency)} payment recorded`;
    const action = { label: 'Undo', onPress: () => enqueueMutation(deletePaymentMutation, { id }) };
    if (onSaved) onSaved(id);
    else showSnackbar({ message, action });
  }

  const defaultDetails = {
    amount: getPackageAmountDue(replica, sessionPackage),
    paidOn: today,
    method: findLastPaymentMethod(replica, studentId) ?? 'cash',
  };
  return (
    <PaymentFormSheet
      title="Record payment"
      sessionPackage={sessionPackage}
      paymentId={id}
      initialDetails={rejectedInput ?? defaultDetails}
      onSubmit={savePayment}
      onClose={onClose}
    />
  );
}
