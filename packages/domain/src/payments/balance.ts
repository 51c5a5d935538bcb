import { createPrice, getCents, sumPrices, type Price } from '../money';
import type { SessionPackage } from '../session-packages/session-package';
import { compareStrings } from '../text';
import type { Payment } from './payment';

/** In the currency of the package. None is negative. */
type PackageBalance = { amountPaid: Price; amountDue: Price; amountOverpaid: Price };

export function getPackageBalance(
  sessionPackage: SessionPackage,
  payments: readonly Pick<Payment, 'amount'>[],
): PackageBalance {
  const amountPaid = sumPrices(payments.map((payment) => payment.amount));
  const paidCents = getCents(amountPaid);
  return {
    amountPaid,
    amountDue: createPrice(Math.max(0, getChargedCents(sessionPackage) - paidCents)),
    amountOverpaid: createPrice(Math.max(0, paidCents - getCents(sessionPackage.price))),
  };
}

/** A cancelled package charges only its used sessions. A whole price gives a whole charge, as JPY requires. */
function getChargedCents({ price, cancelled, usedSessions, totalSessions }: SessionPackage): number {
  const priceCents = getCents(price);
  if (!cancelled) return priceCents;
  const stepCents = priceCents % 100 === 0 ? 100 : 1;
  return Math.floor((priceCents * usedSessions) / totalSessions / stepCents) * stepCents;
}

/** Oldest first. */
export function sortPayments(payments: readonly Payment[]): Payment[] {
  return [...payments].sort(
    (left, right) => compareStrings(left.paidOn, right.paidOn) || compareStrings(left.createdAt, right.createdAt),
  );
}
