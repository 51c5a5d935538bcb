import fs from 'node:fs';
import path from 'node:path';
import { parse, unparse } from 'papaparse';
import { parseStudentCsv } from './parse-student-csv';

const readSample = (source) => fs.readFileSync(path.join(__dirname, `../../test/fixtures/${source}.csv`), 'utf8');
const parseSample = (source) => parseStudentCsv(readSample(source)).students;
const rewriteCsv = (text, options, mapRow = (cells) => cells) => unparse(parse(text.trim()).data.map(mapRow), options);
const rewriteHeader = (text, mapHeader) => text.replace(/.*/, mapHeader);

test('reads a TutorBird student with the parent contact', () => {
  expect(parseSample('tutorbird')[0]).toEqual({
    name: 'Mia Torres',
    email: 'torres@example.com',
    phone: '+1 555 010 0142',
    level: 'Advanced',
    goals: null,
    notes: 'Left-handed, prefers mornings',
    guardianName: 'Elena Torres',
    guardianEmail: 'torres@example.com',
    guardianPhone: '+1 555 010 0140',
    status: 'active',
  });
});

test('maps the statuses Active, Trial, Inactive and Waiting', () => {
  expect(parseSample('tutorbird').map(({ status }) => status)).toEqual(['active', 'invited', 'archived', 'invited']);
});

test('takes the first of several values in a Google Contacts cell', () => {
  expect(parseSample('google-contacts')[0]).toMatchObject({ email: 'mia@example.com', phone: '+1 555 010 0142' });
});

test('prefers the mobile phone of an Outlook contact and otherwise takes the home phone', () => {
  expect(parseSample('outlook').map(({ phone }) => phone)).toEqual(['+1 555 010 0142', '020 7946 0958']);
});

test('keeps the plus sign and the leading zero of Acuity phone numbers', () => {
  expect(parseSample('acuity').map(({ phone }) => phone)).toEqual(['+15550100142', '0155501001']);
});

test('recognises the headers of a home-made spreadsheet', () => {
  expect(parseSample('spreadsheet')[0]).toMatchObject({
    name: 'Mia Torres',
    level: '8',
    goals: 'Algebra, then geometry',
    guardianName: 'Elena Torres',
    guardianPhone: '555-010-0140',
  });
});

describe.each(['tutorbird', 'google-contacts', 'outlook', 'acuity', 'spreadsheet'])('%s.csv', (source) => {
  test.each([
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['a byte order mark before a quote', (text) => `\uFEFF${rewriteCsv(text, { quotes: true })}`],
    ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
    ['CR line endings', (text) => text.replaceAll('\n', '\r')],
    ['mixed line endings', (text) => text.replace('\n', '\r\n')],
    ['semicolons', (text) => rewriteCsv(text, { delimiter: ';' })],
    ['tabs', (text) => rewriteCsv(text, { delimiter: '\t' })],
    ['a sep= line', (text) => `sep=;\r\n${rewriteCsv(text, { delimiter: ';' })}`],
    ['empty rows', (text) => `\n,,,\n${text}\n , ,\n`],
    ['a title', (text) => `Student\n\n${text}`],
    ['a title with commas above semicolons', (text) => `Name, phone, 2027\n${rewriteCsv(text, { delimiter: ';' })}`],
    ['upper-case headers', (text) => rewriteHeader(text, (header) => header.toUpperCase())],
    ['underscores in headers', (text) => rewriteHeader(text, (header) => header.replaceAll(' ', '_'))],
    ['reversed columns', (text) => rewriteCsv(text, {}, (cells) => cells.reverse())],
    ['padded cells', (text) => rewriteCsv(text, {}, (cells) => cells.map((cell) => ` ${cell}\u00a0`))],
    ['a total row', (text) => `${text}Total,25,,`],
    ['a code fence', (text) => ['```csv', text, '```'].join('\n')],
    ['a repeated header', (text) => text + text.split('\n')[0]],
  ])('gives the same students with %s', (_description, createVariant) => {
    expect(parseStudentCsv(createVariant(readSample(source)))).toEqual({ students: parseSample(source), errors: [] });
  });
});
