import { buildPackage } from '../../test/builders';
import { findPackageToRenew, getRenewalTerms } from './renewal';

test('a renewal copies the terms with a new start date and no used sessions', () => {
  const sessionPackage = buildPackage({ usedSessions: 9, initialUsedSessions: 4 });

  expect(getRenewalTerms(sessionPackage, '2027-03-01')).toEqual({
    name: 'Winter 10-pack',
    totalSessions: 10,
    startsOn: '2027-03-01',
    validityDays: 90,
    price: '550.00',
    currency: 'USD',
    initialUsedSessions: 0,
  });
});

test.each([9, 10])('the only package needs renewal with %i of 10 sessions used', (usedSessions) => {
  expect(findPackageToRenew([buildPackage({ id: 'winter', usedSessions })], '2027-01-12')).toMatchObject({
    id: 'winter',
  });
});

test.each([9, 10])('a package with %i of 10 sessions used needs no renewal once another is active', (usedSessions) => {
  const sessionPackages = [buildPackage({ id: 'winter', usedSessions }), buildPackage({ id: 'spring' })];

  expect(findPackageToRenew(sessionPackages, '2027-01-12')).toBeNull();
});

test('an exhausted package needs no renewal after its expiry date', () => {
  expect(findPackageToRenew([buildPackage({ usedSessions: 10, expiresOn: '2027-01-11' })], '2027-01-12')).toBeNull();
});
