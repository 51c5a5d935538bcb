import { LIMITS } from '../limits';

/** A decimal string with two fraction digits: "45.50". */
export type Price = string;

// Each pattern captures the integer digits (with group separators) and the fraction digits.
// "1.234" matches none: it could be a mistyped 1.23 or a grouped 1234.
const NUMBER_PATTERNS: readonly RegExp[] = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{1,2}))?$/,
];

/** Reads a typed amount such as "45,50", "$1,200" or "1.200,50 €". Returns null when it is invalid or out of range. */
export function parsePrice(priceText: string): Price | null {
  const numberText = priceText
    .normalize('NFKC')
    .trim()
    .replace(/^[$€£¥₹₩]|[$€£¥₹₩]$/g, '')
    .trim();
  if (!/\d/.test(numberText)) return null;
  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(numberText)).find((result) => result !== null);
  if (!match) return null;
  const [, integerText = '', fractionText = ''] = match;
  const cents = Number(integerText.replace(/\D/g, '')) * 100 + Number(fractionText.padEnd(2, '0'));
  return cents <= LIMITS.maxPriceCents ? createPrice(cents) : null;
}

/** Returns hundredths of the currency's main unit, so that arithmetic is exact. */
export function getCents(price: Price): number {
  return Math.round(Number(price) * 100);
}

export function createPrice(cents: number): Price {
  return (cents / 100).toFixed(2);
}

export function isPositivePrice(price: Price): boolean {
  return getCents(price) > 0;
}

/** "$550", "€45.50" or "¥10,000". */
export function formatMoney(price: Price, currency: string): string {
  const fractionDigits = getCents(price) % 100 === 0 ? 0 : 2;
  return new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(Number(price));
}

/** "550", "3.4k" or "120k", for a chart label. */
export function formatCompactPrice(price: Price): string {
  const amount = Math.round(Number(price));
  if (amount < 1000) return String(amount);
  return `${amount < 100_000 ? Math.round(amount / 100) / 10 : Math.round(amount / 1000)}k`;
}

/** The text of a price field: "550" or "45.50". */
export function formatPriceInput(price: Price): string {
  return price.replace(/\.00$/, '');
}

export function isValidCurrency(currency: string): boolean {
  return /^[A-Z]{3}$/.test(currency);
}
