import { buildStudent } from '../../test/builders';
import { findDuplicateRows } from './duplicates';

const buildRow = (lineNumber, fields) => ({ lineNumber, student: buildStudent(fields) });

test.each([
  ['the name differs only in case, accents and spacing', { name: 'Álvaro Núñez' }, { name: 'alvaro  nunez' }],
  ['one has a phone and the other an email', { phone: '555 010 0142' }, { email: 'mia@example.com' }],
  ['the phone is written another way', { phone: '+44 7700 900123' }, { phone: '07700900123' }],
  ['only the phone changed', { email: 'mia@example.com', phone: '1' }, { email: 'MIA@example.com', phone: '2' }],
])('a row repeats an existing student when %s', (_description, existingFields, rowFields) => {
  const duplicates = findDuplicateRows([buildRow(2, rowFields)], [buildStudent(existingFields)]);

  expect(duplicates).toEqual(new Map([[2, { type: 'account' }]]));
});

test.each([
  [
    'siblings who share an email',
    { email: 'torres@example.com' },
    { name: 'Luca Torres', email: 'torres@example.com' },
  ],
  ['equal names with different emails', { email: 'mia@example.com' }, { email: 'torres@example.org' }],
])('%s are two students', (_description, firstFields, secondFields) => {
  expect(findDuplicateRows([buildRow(2, firstFields), buildRow(3, secondFields)], [])).toEqual(new Map());
});

test('a repeated row names the line of its first occurrence', () => {
  expect(findDuplicateRows([buildRow(2), buildRow(5)], [])).toEqual(new Map([[5, { type: 'file', lineNumber: 2 }]]));
});
