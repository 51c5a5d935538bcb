import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  formatMoney,
  formatPriceInput,
  getPackageBalance,
  isPositivePrice,
  parsePrice,
  PAYMENT_METHOD_LABELS,
  PAYMENT_METHODS,
  type Payment,
  type PaymentDetails,
  type SessionPackage,
} from '@tutor/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { Controller, useForm, useWatch, type Control } from 'react-hook-form';
import * as v from 'valibot';
import { DISCARD_CONFIRMATION, FormTextField, SubmitButton, useFormSubmission } from '../../forms';
import { Banner, ChoiceChip, Column, DateRow, Row, RowGroup, Sheet, Text, useOverlays } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { createPriceSchema } from './price-schema';
import { listPayments } from './selectors';

const paymentSchema = v.object({
  amount: v.pipe(createPriceSchema('Enter the amount received'), v.check(isPositivePrice, 'Enter an amount above 0')),
  paidOn: v.string(),
  method: v.picklist(PAYMENT_METHODS),
});

type PaymentFormSheetProps = {
  title: string;
  sessionPackage: SessionPackage;
  paymentId: string;
  initialDetails: PaymentDetails;
  headerAction?: ReactNode;
  onSubmit: (details: PaymentDetails) => Promise<void>;
  onClose: () => void;
};

export function PaymentFormSheet(props: PaymentFormSheetProps): ReactElement {
  const { title, sessionPackage, paymentId, initialDetails, headerAction, onSubmit, onClose } = props;
  const replica = useReplica();
  const { today } = useDisplay();
  const { requestConfirmation, runAction } = useOverlays();
  const { amount, paidOn, method } = initialDetails;
  const form = useForm({
    resolver: valibotResolver(paymentSchema),
    defaultValues: { amount: isPositivePrice(amount) ? formatPriceInput(amount) : '', paidOn, method },
  });
  const submission = useFormSubmission({ form, onSubmit });
  const student = replica.getRow('students', sessionPackage.studentId);
  const otherPayments = listPayments(replica, sessionPackage.id).filter((payment) => payment.id !== paymentId);

  async function requestClose(): Promise<void> {
    if (!submission.isDirty || (await requestConfirmation(DISCARD_CONFIRMATION))) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={() => runAction(requestClose)}
      header={
        <Row>
          <Column grow>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text variant="secondary" color="onSurfaceVariant" numberOfLines={1}>
              {student.name} · {sessionPackage.name}
            </Text>
          </Column>
          {headerAction}
        </Row>
      }
      footer={<SubmitButton submission={submission} label="Save payment" />}
    >
      <AmountField control={form.control} sessionPackage={sessionPackage} otherPayments={otherPayments} />
      <Controller
        control={form.control}
        name="method"
        render={({ field }) => (
          <Row wrap role="radiogroup" aria-label="Payment method">
            {PAYMENT_METHODS.map((option) => (
              <ChoiceChip
                key={option}
                grow
                label={PAYMENT_METHOD_LABELS[option]}
                selected={option === field.value}
                onPress={() => field.onChange(option)}
              />
            ))}
          </Row>
        )}
      />
      <RowGroup>
        <Controller
          control={form.control}
          name="paidOn"
          render={({ field }) => (
            <DateRow label="Paid on" today={today} value={field.value} onChange={field.onChange} />
          )}
        />
      </RowGroup>
    </Sheet>
  );
}

type AmountFieldProps = {
  control: Control<v.InferInput<typeof paymentSchema>, unknown, PaymentDetails>;
  sessionPackage: SessionPackage;
  otherPayments: readonly Payment[];
};

/** Shows the balance that the typed amount would leave. */
function AmountField({ control, sessionPackage, otherPayments }: AmountFieldProps): ReactElement {
  const { currency } = sessionPackage;
  const amount = parsePrice(useWatch({ control, name: 'amount' })) ?? '0.00';
  const { amountDue, amountOverpaid } = getPackageBalance(sessionPackage, [...otherPayments, { amount }]);
  const isOverpaid = isPositivePrice(amountOverpaid);
  const hint = isPositivePrice(amountDue) ? `Leaves ${formatMoney(amountDue, currency)} due` : 'Leaves nothing due';
  return (
    <Column gap="sm">
      <FormTextField
        control={control}
        name="amount"
        label={`Amount (${currency})`}
        hint={isOverpaid ? undefined : hint}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
      />
      {isOverpaid && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          title={`Overpaid by ${formatMoney(amountOverpaid, currency)}.`}
          message="You can still save it."
        />
      )}
    </Column>
  );
}
