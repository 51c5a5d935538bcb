import { buildPackage, buildSession, buildStudent } from '../../test/builders';
import { formatPackageStatement } from './package-statement';

function formatStatement({ linkedSessions = [], payments = [], ...packageFields }) {
  return formatPackageStatement({
    student: buildStudent(),
    sessionPackage: buildPackage(packageFields),
    linkedSessions,
    payments,
    display: { timeZone: 'America/New_York', today: '2027-01-12', uses24HourClock: false },
  });
}

function buildPayment(amount) {
  return { amount, paidOn: '2027-01-02', method: 'bank_transfer' };
}

test('lists the date of each credit used and the balance', () => {
  const linkedSessions = [
    buildSession({ startsAt: '2027-01-01T01:00:00.000Z', status: 'completed', creditUsed: true }),
    buildSession({ startsAt: '2027-01-05T19:00:00.000Z', status: 'no_show', creditUsed: true }),
    buildSession({ startsAt: '2027-01-12T19:00:00.000Z', status: 'cancelled', creditUsed: true }),
  ];

  const statement = formatStatement({
    usedSessions: 5,
    initialUsedSessions: 2,
    linkedSessions,
    payments: [buildPayment('400.00')],
  });

  expect(statement).toBe(
    `Winter 10-pack for Mia Torres
Statement as of January 12, 2027

Sessions used: 5 of 10
• 2 earlier sessions
• Thu, Dec 31, 2026: Private lesson
• Tue, Jan 5: Private lesson (missed)
• Tue, Jan 12: Private lesson (late cancellation)

5 sessions left, valid through Mar 31.

Price: $550
Paid Jan 2: $400 (bank transfer)
Balance due: $150`,
  );
});

test('omits a session that holds no credit', () => {
  const linkedSessions = [buildSession({ type: 'Assessment', status: 'no_show', creditUsed: false })];

  expect(formatStatement({ linkedSessions })).not.toContain('Assessment');
});

test.each([
  [{ usedSessions: 10 }, 'No sessions left.'],
  [{ usedSessions: 9, expiresOn: '2027-01-11' }, 'Expired on Jan 11 with 1 session unused.'],
  [{ usedSessions: 6, cancelled: true }, 'Cancelled with 4 sessions unused.'],
])('describes the remainder of a package with %j as %j', (packageFields, expected) => {
  expect(formatStatement(packageFields)).toContain(expected);
});

test.each([
  ['550.00', 'Paid in full. Thank you!'],
  ['600.00', 'Overpaid by $50.'],
])('describes the balance after a payment of %s as %j', (amount, expected) => {
  expect(formatStatement({ payments: [buildPayment(amount)] })).toContain(expected);
});

test('charges a cancelled package only for the sessions used', () => {
  expect(formatStatement({ usedSessions: 6, cancelled: true })).toContain('Balance due for the sessions used: $330');
});

test('omits the price of a free package', () => {
  expect(formatStatement({ price: '0.00' })).not.toContain('Price');
});
