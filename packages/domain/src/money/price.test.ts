import { formatCompactPrice, formatMoney, parsePrice } from './price';

test.each([
  ['45,50', '45.50'],
  ['45.5', '45.50'],
  ['0', '0.00'],
  ['.5', '0.50'],
  [' $1,200 ', '1200.00'],
  ['1.200,50 €', '1200.50'],
  ['1\u202f200,5', '1200.50'],
  ['99,999.99', '99999.99'],
])('parses %j', (priceText, expected) => {
  expect(parsePrice(priceText)).toBe(expected);
});

test.each(['', '.', 'abc', '-5', '1e3', '100000', '1.234', '4,5,6', '45 50'])('refuses %j', (priceText) => {
  expect(parsePrice(priceText)).toBeNull();
});

test.each([
  ['10000.00', 'JPY', '¥10,000'],
  ['550.00', 'USD', '$550'],
  ['45.50', 'EUR', '€45.50'],
])('formats %s %s', (price, currency, expected) => {
  expect(formatMoney(price, currency)).toBe(expected);
});

test.each([
  ['549.60', '550'],
  ['999.99', '1k'],
  ['3350.00', '3.4k'],
  ['120400.00', '120k'],
])('abbreviates %s as %s', (price, expected) => {
  expect(formatCompactPrice(price)).toBe(expected);
});
