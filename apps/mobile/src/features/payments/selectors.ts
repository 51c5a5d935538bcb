import {
  getMonthStartDate,
  getPackageBalance,
  sortPayments,
  sumByCurrency,
  sumByCurrencyAndMonth,
  type CurrencyMonthlyTotals,
  type LocalDate,
  type Money,
  type Payment,
  type PaymentMethod,
  type Price,
  type SessionPackage,
} from '@tutor/domain';
import type { Replica, RowIndex } from '../../sync/replica';

const BY_MONTH: RowIndex<'payments'> = {
  table: 'payments',
  name: 'month',
  getKey: ({ paidOn }) => getMonthStartDate(paidOn),
};

/** Oldest first. */
export function listPayments(replica: Replica, packageId: string): Payment[] {
  return sortPayments(replica.listRowsByField('payments', 'packageId', packageId));
}

/** Never negative: an overpaid package has "0.00" due. */
export function getPackageAmountDue(replica: Replica, sessionPackage: SessionPackage): Price {
  return getPackageBalance(sessionPackage, listPayments(replica, sessionPackage.id)).amountDue;
}

/** Returns one total for each currency in which something is due. */
export function sumAmountsDue(replica: Replica, sessionPackages: readonly SessionPackage[]): Money[] {
  return sumByCurrency(
    sessionPackages.map((sessionPackage) => ({
      amount: getPackageAmountDue(replica, sessionPackage),
      currency: sessionPackage.currency,
    })),
  );
}

export function findLastPaymentMethod(replica: Replica, studentId: string): PaymentMethod | null {
  const payments = replica
    .listRowsByField('packages', 'studentId', studentId)
    .flatMap((sessionPackage) => replica.listRowsByField('payments', 'packageId', sessionPackage.id));
  return sortPayments(payments).at(-1)?.method ?? null;
}

export function listMonthlyTotals(replica: Replica, monthStartDates: readonly LocalDate[]): CurrencyMonthlyTotals[] {
  const receivedAmounts = monthStartDates
    .flatMap((monthStartDate) => replica.listRowsByIndex(BY_MONTH, monthStartDate))
    .map(({ amount, paidOn, packageId }) => ({
      amount,
      paidOn,
      currency: replica.getRow('packages', packageId).currency,
    }));
  return sumByCurrencyAndMonth(receivedAmounts, monthStartDates);
}
