import { LIMITS } from '../limits';
import { detectColumnMapping, hasNameColumn, type ColumnMapping } from './column-mapping';
import { MAX_UNCLOSED_QUOTE_COUNT, readCsvRecords, type CsvContent, type CsvRecord } from './csv-records';
import type { ImportFileError } from './student-import';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LINE_COUNT = 30;
/** Excel's optional first line, such as "sep=;". */
const DELIMITER_DECLARATION_PATTERN = /^"?sep=([^"\r\n]).*/i;
/** A spreadsheet's total row, or the code fence around a table copied from a chat. */
const FOOTER_PATTERN = /^((grand |sub)?totals?[\d\s.,:%$€£+-]*|```\w*)$/i;

/** A file's records and how to read them. The user can change `hasHeader` and `mapping`. */
export type StudentTable = CsvContent & {
  /** The record most likely to be the header. */
  header: CsvRecord;
  /** While false, `header` and the records above it are data too. */
  hasHeader: boolean;
  mapping: ColumnMapping;
};

export type StudentTableResult = { table: StudentTable; error?: never } | { table?: never; error: ImportFileError };

type HeaderCandidate = Pick<StudentTable, 'header' | 'mapping'> & { delimiter: string };

export function readStudentTable(csvText: string): StudentTableResult {
  if (csvText.length > LIMITS.maxImportSizeBytes) return { error: { lineNumber: null, cause: 'too_large' } };
  // UTF-16 without a byte order mark can be valid UTF-8 in which every second character is NUL.
  if (csvText.includes('\0')) return { error: { lineNumber: null, cause: 'not_utf8' } };

  const text = csvText.replace(/^\uFEFF+/, '');
  const declaredDelimiter = DELIMITER_DECLARATION_PATTERN.exec(text)?.[1];
  const lines = text.replace(DELIMITER_DECLARATION_PATTERN, '').split(/\r\n|\r|\n/);
  const { delimiter, header, mapping } = findHeader(lines, declaredDelimiter ? [declaredDelimiter] : DELIMITERS);

  const table = { ...readCsvRecords(lines, delimiter), header, hasHeader: mapping.length > 0, mapping };
  const error = findTableError(table);
  return error ? { error } : { table };
}

/** Leaves out the title lines, the header, footers, and the repeated header of two concatenated files. */
export function listDataRecords({ records, header, hasHeader }: StudentTable): CsvRecord[] {
  if (!hasHeader) return records;
  const headerText = header.cells.join();
  return records.filter(
    ({ lineNumber, cells }) =>
      lineNumber > header.lineNumber && cells.join() !== headerText && !FOOTER_PATTERN.test(cells.join('')),
  );
}

/** Chooses the delimiter together with the header, because a title above the header can contain another delimiter. */
function findHeader(lines: readonly string[], delimiters: readonly string[]): HeaderCandidate {
  const firstContentIndex = Math.max(0, lines.findIndex(hasContent));
  const firstLines = lines.slice(firstContentIndex, firstContentIndex + HEADER_SEARCH_LINE_COUNT);
  const candidates = delimiters.flatMap((delimiter) =>
    readCsvRecords(firstLines, delimiter).records.map(({ lineNumber, cells }) => ({
      delimiter,
      header: { lineNumber: firstContentIndex + lineNumber, cells },
      mapping: detectColumnMapping(cells),
    })),
  );
  const emptyCandidate: HeaderCandidate = { delimiter: ',', header: { lineNumber: 1, cells: [] }, mapping: [] };
  return candidates.reduce((best, candidate) => (isBetterHeader(candidate, best) ? candidate : best), emptyCandidate);
}

function hasContent(line: string): boolean {
  return /[^\s,;|"]/.test(line);
}

function isBetterHeader(candidate: HeaderCandidate, best: HeaderCandidate): boolean {
  if (hasNameColumn(candidate.mapping) !== hasNameColumn(best.mapping)) return hasNameColumn(candidate.mapping);
  if (candidate.mapping.length !== best.mapping.length) return candidate.mapping.length > best.mapping.length;
  return candidate.header.cells.length > best.header.cells.length;
}

function findTableError(table: StudentTable): ImportFileError | null {
  const rowCount = listDataRecords(table).length;
  const [quoteLineNumber] = table.unclosedQuoteLineNumbers;
  const isPartlyRead = table.unclosedQuoteLineNumbers.length === MAX_UNCLOSED_QUOTE_COUNT;
  if (rowCount > LIMITS.maxImportRowCount) return { lineNumber: null, cause: 'too_many_rows' };
  if (quoteLineNumber && (isPartlyRead || rowCount === 0))
    return { lineNumber: quoteLineNumber, cause: 'unclosed_quote' };
  return rowCount === 0 ? { lineNumber: null, cause: 'no_rows' } : null;
}
