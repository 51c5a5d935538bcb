import fc from 'fast-check';
import { escapeSpreadsheetText, unescapeSpreadsheetText } from './spreadsheet-text';

test.each(['=1+1', '@SUM(A1)', '-2+3', '+44 7700 900123', '07700900123', '447700900123', '10-12', '4.0', "'=1"])(
  'prefixes an apostrophe to %j',
  (text) => {
    expect(escapeSpreadsheetText(text)).toBe(`'${text}`);
  },
);

test.each(['Mia', "'quoted", '8', '(555) 010-0188', '2027-01-12', '2027-01-12 14:00'])(
  'leaves %j unchanged',
  (text) => {
    expect(escapeSpreadsheetText(text)).toBe(text);
  },
);

test('unescaping restores any escaped text', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom("'", '=', '+', '-', '0', '1', '.', ' ', 'a') }), (text) => {
      expect(unescapeSpreadsheetText(escapeSpreadsheetText(text))).toBe(text);
    }),
    { seed: 1, numRuns: 1_000 },
  );
});
