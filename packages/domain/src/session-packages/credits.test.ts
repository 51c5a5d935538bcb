import { buildPackage } from '../../test/builders';
import {
  countActiveCredits,
  getExpiryDate,
  getPackageStatus,
  isExpiringSoon,
  isRunningLow,
  listActivePackages,
} from './credits';

test('30 days from 1 March ends on 30 March', () => {
  expect(getExpiryDate('2027-03-01', 30)).toBe('2027-03-30');
});

test.each([
  [{ usedSessions: 9 }, '2027-03-31', 'active'],
  [{ usedSessions: 9 }, '2027-04-01', 'expired'],
  [{ usedSessions: 10 }, '2027-04-01', 'exhausted'],
  [{ usedSessions: 10, cancelled: true }, '2027-04-01', 'cancelled'],
])('a 10-session package with %j that expires on 31 March is, on %s, %s', (fields, date, expected) => {
  expect(getPackageStatus(buildPackage(fields), date)).toBe(expected);
});

test('lists the package that expires first at index 0', () => {
  const sessionPackages = [buildPackage({ id: 'march' }), buildPackage({ id: 'february', expiresOn: '2027-02-28' })];

  expect(listActivePackages(sessionPackages, '2027-01-12')[0].id).toBe('february');
});

test('counts only the credits of active packages', () => {
  const sessionPackages = [
    buildPackage({ usedSessions: 6 }),
    buildPackage({ usedSessions: 9 }),
    buildPackage({ expiresOn: '2027-01-11' }),
    buildPackage({ cancelled: true }),
  ];

  expect(countActiveCredits(sessionPackages, '2027-01-12')).toBe(5);
});

test.each([
  [{ totalSessions: 10, usedSessions: 8 }, false],
  [{ totalSessions: 10, usedSessions: 9 }, true],
  [{ totalSessions: 10, usedSessions: 10 }, true],
  [{ totalSessions: 10, usedSessions: 9, cancelled: true }, false],
  [{ totalSessions: 1, usedSessions: 0 }, false],
])('isRunningLow for %j is %s', (fields, expected) => {
  expect(isRunningLow(buildPackage(fields))).toBe(expected);
});

test.each([
  ['2027-03-23', false],
  ['2027-03-24', true],
  ['2027-03-31', true],
  ['2027-04-01', false],
])('isExpiringSoon on %s for a package that expires on 31 March is %s', (date, expected) => {
  expect(isExpiringSoon(buildPackage({ expiresOn: '2027-03-31' }), date)).toBe(expected);
});
