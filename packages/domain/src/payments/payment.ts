import type { Price } from '../money';
import type { Instant, LocalDate } from '../time';

export const PAYMENT_METHODS = ['cash', 'bank_transfer', 'card', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** `amount` is in the currency of the package. */
export type Payment = {
  id: string;
  packageId: string;
  amount: Price;
  paidOn: LocalDate;
  method: PaymentMethod;
  createdAt: Instant;
};
