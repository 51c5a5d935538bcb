import { LIMITS } from '../limits';
import type { StudentProfile } from '../students';
import { isValidEmail, isValidText } from '../text';
import { hasNameColumn } from './column-mapping';
import { readStudent } from './read-student';
import type { ImportedStudent, ImportFileError, ImportRow, ImportRowError } from './student-import';
import { listDataRecords, readStudentTable, type StudentTable } from './student-table';

const EMAIL_FIELDS = ['email', 'guardianEmail'] as const;
const MAX_LENGTHS: readonly [field: keyof StudentProfile, maxLength: number][] = [
  ['name', LIMITS.maxNameLength],
  ['phone', LIMITS.maxPhoneLength],
  ['level', LIMITS.maxNameLength],
  ['goals', LIMITS.maxTextLength],
  ['notes', LIMITS.maxTextLength],
  ['guardianName', LIMITS.maxNameLength],
  ['guardianPhone', LIMITS.maxPhoneLength],
];

type MappingError = { lineNumber: number; cause: 'no_name_column' };

type StudentCsvResult = {
  students: ImportedStudent[];
  errors: (ImportFileError | MappingError | ImportRowError)[];
};

/** Reads a CSV file with the detected column mapping. */
export function parseStudentCsv(csvText: string): StudentCsvResult {
  const { table, error } = readStudentTable(csvText);
  if (error) return { students: [], errors: [error] };
  if (!hasNameColumn(table.mapping)) {
    return { students: [], errors: [{ lineNumber: table.header.lineNumber, cause: 'no_name_column' }] };
  }
  const { rows, errors } = readImportRows(table);
  return { students: rows.map((row) => row.student), errors };
}

/** Every data record becomes either a row or an error. Both lists are in line order. */
export function readImportRows(table: StudentTable): { rows: ImportRow[]; errors: ImportRowError[] } {
  const rows: ImportRow[] = [];
  const errors = table.unclosedQuoteLineNumbers.map((lineNumber): ImportRowError => ({
    lineNumber,
    cause: 'unclosed_quote',
  }));
  for (const { lineNumber, cells } of listDataRecords(table)) {
    const row = { lineNumber, student: readStudent(cells, table.mapping) };
    const error = findRowError(row, cells.slice(table.header.cells.length));
    if (error) errors.push(error);
    else rows.push(row);
  }
  return { rows, errors: errors.sort((left, right) => left.lineNumber - right.lineNumber) };
}

function findRowError({ lineNumber, student }: ImportRow, extraCells: readonly string[]): ImportRowError | null {
  const { name } = student;
  // An unquoted delimiter moves every later value into the wrong column.
  if (extraCells.some(Boolean)) return { lineNumber, cause: 'extra_cells', name };
  if (name === '') return { lineNumber, cause: 'missing_name' };
  for (const [field, maxLength] of MAX_LENGTHS) {
    if (!isValidText(student[field] ?? '', maxLength)) return { lineNumber, cause: 'too_long', name, field, maxLength };
  }
  for (const field of EMAIL_FIELDS) {
    const value = student[field];
    if (value !== null && !isValidEmail(value)) return { lineNumber, cause: 'invalid_email', name, field, value };
  }
  return null;
}
