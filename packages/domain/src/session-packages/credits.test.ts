import { buildPackage } from '../../test/builders';
import { countActiveCredits, getExpiryDate, getPackageStatus, listActivePackages } from './credits';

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
