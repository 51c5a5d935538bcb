import { buildPackage } from '../../test/builders';
import { createPackage, updatePackage } from './transitions';

test('a new package cannot start with more used sessions than its total', () => {
  const input = { totalSessions: 10, initialUsedSessions: 11, startsOn: '2027-01-12', validityDays: 90 };

  expect(() => createPackage({ input, now: '2027-01-12T08:00:00.000Z' })).toThrow(
    'initialUsedSessions must be at most totalSessions (10), received 11',
  );
});

test('correcting initialUsedSessions keeps the credits that sessions hold', () => {
  const sessionPackage = buildPackage({ initialUsedSessions: 4, usedSessions: 6 });

  expect(updatePackage({ sessionPackage, payments: [], input: { initialUsedSessions: 1 } })).toMatchObject([
    { fields: { usedSessions: 3 } },
  ]);
});

test('moving the start date keeps the length of the validity', () => {
  const sessionPackage = buildPackage({ startsOn: '2027-01-01', expiresOn: '2027-01-30' });

  expect(updatePackage({ sessionPackage, payments: [], input: { startsOn: '2027-03-01' } })).toMatchObject([
    { fields: { expiresOn: '2027-03-30' } },
  ]);
});
