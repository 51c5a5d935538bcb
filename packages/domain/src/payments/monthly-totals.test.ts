import { listRecentMonthStartDates, sumByCurrencyAndMonth } from './monthly-totals';

test('lists recent months across a year boundary', () => {
  expect(listRecentMonthStartDates('2027-01-31', 3)).toEqual(['2026-11-01', '2026-12-01', '2027-01-01']);
});

test('sums each month and gives a month without payments zero', () => {
  const receivedAmounts = [
    { amount: '100.00', currency: 'USD', paidOn: '2027-01-01' },
    { amount: '50.50', currency: 'USD', paidOn: '2027-01-31' },
  ];

  const [{ monthlyTotals }] = sumByCurrencyAndMonth(receivedAmounts, ['2026-12-01', '2027-01-01']);

  expect(monthlyTotals).toEqual([
    { monthStartDate: '2026-12-01', amount: '0.00' },
    { monthStartDate: '2027-01-01', amount: '150.50' },
  ]);
});

test('keeps one series per currency, the most used first', () => {
  const receivedAmounts = [
    { amount: '900.00', currency: 'EUR', paidOn: '2027-01-05' },
    { amount: '100.00', currency: 'USD', paidOn: '2027-01-05' },
    { amount: '100.00', currency: 'USD', paidOn: '2027-01-06' },
  ];

  expect(sumByCurrencyAndMonth(receivedAmounts, ['2027-01-01'])).toMatchObject([
    { currency: 'USD', monthlyTotals: [{ amount: '200.00' }] },
    { currency: 'EUR', monthlyTotals: [{ amount: '900.00' }] },
  ]);
});
