// Both patterns allow leading apostrophes, so text that looks escaped is escaped again and unescaping is exact.
const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;
// A spreadsheet drops the zero of 0123, shows 12 digits as 1.2E+11, and reads 4.0 as 4 and 10-12 as a date.
const CONVERTED_NUMBER_PATTERN = /^'*(0[\d ]+|\d{12,}|\d{1,2}([-/.,:]\d+){1,2})$/;

function isAlteredBySpreadsheet(text: string): boolean {
  return FORMULA_PATTERN.test(text) || CONVERTED_NUMBER_PATTERN.test(text);
}

/** Prefixes an apostrophe to text that a spreadsheet would evaluate or convert. */
export function escapeSpreadsheetText(text: string): string {
  return isAlteredBySpreadsheet(text) ? `'${text}` : text;
}

/** The inverse of `escapeSpreadsheetText`. Any other apostrophe, as in "'t Hart", is kept. */
export function unescapeSpreadsheetText(cell: string): string {
  return cell.startsWith("'") && isAlteredBySpreadsheet(cell) ? cell.slice(1) : cell;
}
