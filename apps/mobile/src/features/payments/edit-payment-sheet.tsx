import { formatMoney, getChangedFields, type Payment, type PaymentDetails, type SessionPackage } from '@tutor/domain';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { IconButton, useOverlays } from '../../ui';
import { useEnqueueMutation, useRejectedInput } from '../../workspace';
import { createPaymentMutation, deletePaymentMutation, updatePaymentMutation } from './mutations';
import { PaymentFormSheet } from './payment-form-sheet';

type EditPaymentSheetProps = {
  sessionPackage: SessionPackage;
  /** The row as it was when the sheet opened, so untouched fields are never sent. */
  payment: Payment;
  onClose: () => void;
};

export function EditPaymentSheet({ sessionPackage, payment, onClose }: EditPaymentSheetProps): ReactElement {
  const { runAction, showSnackbar } = useOverlays();
  const enqueueMutation = useEnqueueMutation();
  const rejectedInput = useRejectedInput(updatePaymentMutation);
  const { currency } = sessionPackage;
  const { id, packageId, amount, paidOn, method } = payment;

  async function savePayment(details: PaymentDetails): Promise<void> {
    await enqueueMutation(updatePaymentMutation, { id, packageId, ...getChangedFields(payment, details) });
    onClose();
  }

  async function deletePayment(): Promise<void> {
    await enqueueMutation(deletePaymentMutation, { id });
    onClose();
    showSnackbar({
      message: `${formatMoney(amount, currency)} payment deleted`,
      action: {
        label: 'Undo',
        onPress: () => enqueueMutation(createPaymentMutation, { id, packageId, currency, amount, paidOn, method }),
      },
    });
  }

  return (
    <PaymentFormSheet
      title="Edit payment"
      sessionPackage={sessionPackage}
      paymentId={id}
      initialDetails={{ ...payment, ...rejectedInput }}
      headerAction={
        <IconButton icon={Trash} label="Delete payment" color="error" onPress={() => runAction(deletePayment)} />
      }
      onSubmit={savePayment}
      onClose={onClose}
    />
  );
}
