import { sumByCurrency, sumPrices } from './totals';

test('sums prices without a floating-point error', () => {
  expect(sumPrices(['0.10', '0.20'])).toBe('0.30');
});

test('keeps one total per currency', () => {
  const amounts = [
    { amount: '150.00', currency: 'USD' },
    { amount: '45.50', currency: 'EUR' },
    { amount: '50.00', currency: 'USD' },
  ];

  expect(sumByCurrency(amounts)).toEqual([
    { amount: '45.50', currency: 'EUR' },
    { amount: '200.00', currency: 'USD' },
  ]);
});

test('omits a currency whose total is zero', () => {
  expect(sumByCurrency([{ amount: '0.00', currency: 'USD' }])).toEqual([]);
});
