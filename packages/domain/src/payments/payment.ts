import type { Price } from '../money';
import type { Instant, LocalDate } from '../time';

export const PAYMENT_METHODS = ['cash', 'bank_transfer', 'card', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_METHOD_LABELS: Readonly<Record<PaymentMethod, string>> = {
  cash: 'Cash',
  bank_transfer: 'Bank transfer',
  card: 'Card',
  other: 'Other',
};

/** `amount` is in the currency of the package. */
export type PaymentDetails = { amount: Price; paidOn: LocalDate; method: PaymentMethod };

export type Payment = PaymentDetails & { id: string; packageId: string; createdAt: Instant };

export type CreatePaymentInput = PaymentDetails & {
  id: string;
  packageId: string;
  /** The currency that `amount` was entered in. The payment is refused when the package has another one. */
  currency?: string;
};

export type UpdatePaymentInput = Partial<PaymentDetails>;
