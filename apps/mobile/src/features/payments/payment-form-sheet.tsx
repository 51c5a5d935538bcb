import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  formatPriceInput,
  isPositivePrice,
  PAYMENT_METHOD_LABELS,
  PAYMENT_METHODS,
  type PaymentDetails,
  type SessionPackage,
} from '@tutor/domain';
import type { ReactElement, ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { FormSheet } from '../../forms';
import { ChoiceChip, Column, COMPACT_MAX_FONT_SCALE, DateRow, Row, RowGroup, Text } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { AmountField } from './amount-field';
import { paymentSchema } from './payment-schema';
import { listPayments } from './selectors';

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
  const { amount, paidOn, method } = initialDetails;
  const form = useForm({
    resolver: valibotResolver(paymentSchema),
    defaultValues: { amount: isPositivePrice(amount) ? formatPriceInput(amount) : '', paidOn, method },
  });
  const student = replica.getRow('students', sessionPackage.studentId);
  const otherPayments = listPayments(replica, sessionPackage.id).filter((payment) => payment.id !== paymentId);

  return (
    <FormSheet
      title={title}
      submitLabel="Save payment"
      form={form}
      onSubmit={onSubmit}
      onClose={onClose}
      header={
        <Row>
          <Column grow>
            <Text role="heading" variant="heading" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {title}
            </Text>
            <Text
              variant="secondary"
              color="onSurfaceVariant"
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {student.name} · {sessionPackage.name}
            </Text>
          </Column>
          {headerAction}
        </Row>
      }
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
    </FormSheet>
  );
}
