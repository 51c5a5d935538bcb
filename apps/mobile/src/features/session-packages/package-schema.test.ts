import * as v from 'valibot';
import { createPackageSchema } from './package-schema';

const VALID_VALUES = {
  studentId: 'student',
  name: 'Winter 10-pack',
  totalSessions: '10',
  initialUsedSessions: '',
  startsOn: '2027-01-12',
  validityDays: '90',
  price: '550',
  currency: 'USD',
  shouldMoveSessions: true,
};

function getFieldErrors(values, heldCreditCount = 0) {
  const schema = createPackageSchema(heldCreditCount);
  // `abortPipeEarly` is the setting of the form's resolver.
  const { issues } = v.safeParse(schema, { ...VALID_VALUES, ...values }, { abortPipeEarly: true });
  return v.flatten(issues).nested;
}

test.each([
  ['studentId', '', 'Choose a student'],
  ['name', ' ', 'Enter a name for the package'],
  ['totalSessions', '', 'Enter a whole number from 1 to 100'],
  ['totalSessions', '101', 'Enter a whole number from 1 to 100'],
  ['totalSessions', '2.5', 'Enter a whole number from 1 to 100'],
  ['validityDays', '366', 'Enter a whole number from 1 to 365'],
  ['price', '', 'Enter a price, or 0 if free'],
  ['price', '100000', 'Enter an amount like 45.50, up to 99,999.99'],
])('refuses %s %j', (field, value, expected) => {
  expect(getFieldErrors({ [field]: value })).toEqual({ [field]: [expected] });
});

test('refuses a total below the earlier sessions plus the held credits', () => {
  expect(getFieldErrors({ totalSessions: '4', initialUsedSessions: '2' }, 3)).toEqual({
    totalSessions: ["Can't be below the 5 sessions already used"],
  });
});

test('reads a count typed in full-width digits', () => {
  expect(v.parse(createPackageSchema(0), { ...VALID_VALUES, totalSessions: ' １２ ' }).totalSessions).toBe(12);
});
