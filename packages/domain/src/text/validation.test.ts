import { isValidEmail, isValidName, isValidPassword } from './validation';

test.each([
  ['one letter', 'M', true],
  ['80 emoji', '🎾'.repeat(80), true],
  ['80 letters between spaces', ` ${'a'.repeat(80)} `, true],
  ['81 letters', 'a'.repeat(81), false],
  ['only whitespace', ' \t', false],
  ['a NUL character', 'Mia\0', false],
  ['a lone surrogate', 'Mia\ud800', false],
])('validates a name of %s', (_description, name, expected) => {
  expect(isValidName(name)).toBe(expected);
});

test.each([
  ['mia+tennis@example.co.uk', true],
  ["o'neil@example.com", true],
  ['mia@example', false],
  ['mia@example..com', false],
  ['mia@example.com, noah@example.com', false],
  ['mia@example.com\r\nBcc: noah', false],
])('validates the email %j', (email, expected) => {
  expect(isValidEmail(email)).toBe(expected);
});

test.each([
  [9, false],
  [10, true],
  [128, true],
  [129, false],
])('validates a password of %i characters', (length, expected) => {
  expect(isValidPassword('a'.repeat(length))).toBe(expected);
});
