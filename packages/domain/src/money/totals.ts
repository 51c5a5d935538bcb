import { compareStrings } from '../text';
import { createPrice, getCents, type Price } from './price';

export type Money = { amount: Price; currency: string };

/** Every element of `prices` must be in the same currency. */
export function sumPrices(prices: readonly Price[]): Price {
  return createPrice(prices.reduce((totalCents, price) => totalCents + getCents(price), 0));
}

/** Returns one total per currency, in currency order. Totals of zero are omitted. */
export function sumByCurrency(amounts: readonly Money[]): Money[] {
  const centsByCurrency = new Map<string, number>();
  for (const { amount, currency } of amounts) {
    centsByCurrency.set(currency, (centsByCurrency.get(currency) ?? 0) + getCents(amount));
  }
  return Array.from(centsByCurrency)
    .filter(([, cents]) => cents !== 0)
    .map(([currency, cents]) => ({ amount: createPrice(cents), currency }))
    .sort((left, right) => compareStrings(left.currency, right.currency));
}
