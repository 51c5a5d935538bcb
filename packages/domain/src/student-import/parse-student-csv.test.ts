import fc from 'fast-check';
import { assignColumn } from './column-mapping';
import { parseStudentCsv, readImportRows } from './parse-student-csv';
import { readStudentTable } from './student-table';

const parseNames = (csvText) => parseStudentCsv(csvText).students.map(({ name }) => name);

test.each([
  ['a single column', 'Full name\nMia Torres'],
  ['Name and Surname', 'Name,Surname\nMia,Torres'],
  ['the older Google Contacts headers', 'Name,Given Name,Family Name\nMia Torres,Mia,Torres'],
  ['the name parts when Name is empty', 'Name,Given Name,Family Name\n,Mia,Torres'],
])('reads the name from %s', (_description, csvText) => {
  expect(parseNames(csvText)).toEqual(['Mia Torres']);
});

test.each([
  ['n/a', null],
  ['mia@example.com; elena@example.com', 'mia@example.com'],
])('reads the email cell %j as %j', (cell, expectedEmail) => {
  expect(parseStudentCsv(`Name,Email\nMia,${cell}`).students).toMatchObject([{ email: expectedEmail }]);
});

test('keeps the text of every notes column', () => {
  expect(parseStudentCsv('Name,Notes,Comments\nMia,Asthma,Left-handed').students).toMatchObject([
    { notes: 'Asthma\nLeft-handed' },
  ]);
});

test.each([
  [',mia@example.com', { cause: 'missing_name' }],
  ['Mia,mia@example', { cause: 'invalid_email', field: 'email', value: 'mia@example' }],
  [`${'a'.repeat(81)},`, { cause: 'too_long', field: 'name', maxLength: 80 }],
  ['Torres, Mia,mia@example.com', { cause: 'extra_cells' }],
  ['"Mia,mia@example.com', { cause: 'unclosed_quote' }],
])('reports the row %j and keeps the other rows', (row, expectedError) => {
  expect(parseStudentCsv(`Name,Email\nLeo,\n${row}\n"Noah",`)).toMatchObject({
    students: [{ name: 'Leo' }, { name: 'Noah' }],
    errors: [{ lineNumber: 3, ...expectedError }],
  });
});

test('counts title lines, empty lines and quoted line breaks in a line number', () => {
  const { errors } = parseStudentCsv('sep=,\r\nRoster\r\nName,Notes\r\nMia,"a\r\nb"\r\n\r\n,No name');

  expect(errors).toEqual([{ lineNumber: 7, cause: 'missing_name' }]);
});

test('keeps counting lines after an unclosed quote', () => {
  expect(parseStudentCsv('Name,Notes\nMia,"a\nLeo,b\n,c').errors.map(({ lineNumber }) => lineNumber)).toEqual([2, 4]);
});

test.each([
  ['an empty file', '', { lineNumber: null, cause: 'no_rows' }],
  ['a header alone', 'Name,Email\n', { lineNumber: null, cause: 'no_rows' }],
  ['UTF-16 read as UTF-8', 'N\0a\0m\0e\0', { lineNumber: null, cause: 'not_utf8' }],
  ['2,001 rows', `Name\n${'Mia\n'.repeat(2_001)}`, { lineNumber: null, cause: 'too_many_rows' }],
  ['more than 2 MB', 'a'.repeat(2_000_001), { lineNumber: null, cause: 'too_large' }],
  ['a header without a name', '\nEmail,Phone\nmia@example.com,1', { lineNumber: 2, cause: 'no_name_column' }],
  ['ten unclosed quotes', `Name\nLeo\n${'"Mia" T\n'.repeat(10)}`, { lineNumber: 3, cause: 'unclosed_quote' }],
])('refuses %s', (_description, csvText, expectedError) => {
  expect(parseStudentCsv(csvText)).toEqual({ students: [], errors: [expectedError] });
});

test('accepts 2,000 rows', () => {
  expect(parseNames(`Name\n${'Mia\n'.repeat(2_000)}`)).toHaveLength(2_000);
});

test('keeps the first row of a file without a header once a column is assigned', () => {
  const { table } = readStudentTable('Mia;8\nLeo;9');

  const { rows } = readImportRows({ ...table, mapping: assignColumn(table.mapping, 0, 'name') });

  expect(rows.map(({ student }) => student.name)).toEqual(['Mia', 'Leo']);
});

test('gives at least one student or one error for any text', () => {
  const csvText = fc.string({ unit: fc.constantFrom('Name', 'Email', 'sep=', 'a', ' ', ',', ';', '"', '\n', '\r') });

  fc.assert(
    fc.property(csvText, (text) => {
      expect(parseStudentCsv(text)).not.toEqual({ students: [], errors: [] });
    }),
    { seed: 1, numRuns: 1_000 },
  );
});

test.each([
  ['Name\n"Mia \nTorres"', { name: 'Mia Torres' }],
  ['Name,Phone\nMia,"555 0100\n555 0142"', { phone: '555 0100; 555 0142' }],
  ['Name,Email\nMia,"mia@example.com\ncarmen@example.com"', { email: 'mia@example.com' }],
])('reads a line break in the single-line field of %j as %j', (csvText, expectedFields) => {
  expect(parseStudentCsv(csvText).students).toMatchObject([expectedFields]);
});

test('reads a Year column as the level', () => {
  expect(parseStudentCsv('Name,Year\nMia,Year 10').students).toMatchObject([{ level: 'Year 10' }]);
});
