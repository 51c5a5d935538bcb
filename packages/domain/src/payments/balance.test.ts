import { buildPackage } from '../../test/builders';
import { getPackageBalance } from './balance';

test('partial payments reduce the amount due', () => {
  const balance = getPackageBalance(buildPackage({ price: '550.00' }), [{ amount: '300.00' }, { amount: '99.50' }]);

  expect(balance).toEqual({ amountPaid: '399.50', amountDue: '150.50', amountOverpaid: '0.00' });
});

test('an overpayment is reported separately and nothing is due', () => {
  const balance = getPackageBalance(buildPackage({ price: '550.00' }), [{ amount: '600.00' }]);

  expect(balance).toEqual({ amountPaid: '600.00', amountDue: '0.00', amountOverpaid: '50.00' });
});

test.each([
  [{ price: '550.00', usedSessions: 0, totalSessions: 10 }, '0.00'],
  [{ price: '550.00', usedSessions: 6, totalSessions: 10 }, '330.00'],
  [{ price: '10000.00', usedSessions: 1, totalSessions: 3 }, '3333.00'],
  [{ price: '45.50', usedSessions: 1, totalSessions: 2 }, '22.75'],
])('a cancelled package with %j has %s due', (fields, expected) => {
  expect(getPackageBalance(buildPackage({ ...fields, cancelled: true }), []).amountDue).toBe(expected);
});

test('cancelling a fully paid package does not make it overpaid', () => {
  const balance = getPackageBalance(buildPackage({ price: '550.00', cancelled: true }), [{ amount: '550.00' }]);

  expect(balance.amountOverpaid).toBe('0.00');
});
