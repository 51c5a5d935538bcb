import { getPackageWarning } from './package-warning';

const DATES = ['2027-01-12', '2027-01-19', '2027-01-26'];

test.each([
  [3, '2027-01-26', null],
  [2, '2027-01-26', { reason: 'credits', coveredCount: 2 }],
  [3, '2027-01-25', { reason: 'expiry', coveredCount: 2 }],
  [1, '2027-01-25', { reason: 'credits', coveredCount: 1 }],
])(
  '%i credits valid until %s give three weekly sessions the warning %j',
  (unbookedCreditCount, expiresOn, expected) => {
    expect(getPackageWarning({ unbookedCreditCount, expiresOn }, DATES)).toEqual(expected);
  },
);
