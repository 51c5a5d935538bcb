import {
  formatMoney,
  getPackageBalance,
  isPositivePrice,
  parsePrice,
  type Payment,
  type PaymentDetails,
  type SessionPackage,
} from '@tutor/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../forms';
import { Banner, Column, TEXT_STYLES } from '../../ui';

type AmountFieldProps = {
  control: Control<PaymentDetails, unknown, PaymentDetails>;
  sessionPackage: SessionPackage;
  otherPayments: readonly Payment[];
};

/** Shows the balance that the typed amount would leave. */
export function AmountField({ control, sessionPackage, otherPayments }: AmountFieldProps): ReactElement {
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
        style={styles.input}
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

const styles = StyleSheet.create({
  input: { fontFamily: TEXT_STYLES.title.fontFamily, fontSize: TEXT_STYLES.title.fontSize },
});
