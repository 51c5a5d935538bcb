import type { CreateStudentInput, StudentProfile, StudentStatus } from '../students';

export type ImportedStudent = StudentProfile & { status: StudentStatus };

/** `lineNumber` is the physical line on which the row starts, counted from 1. */
export type ImportRow = { lineNumber: number; student: ImportedStudent };

/** A fault that excludes one row. */
export type ImportRowError = { lineNumber: number } & (
  | { cause: 'missing_name' | 'unclosed_quote' }
  | { cause: 'extra_cells'; name: string }
  | { cause: 'invalid_email'; name: string; field: keyof StudentProfile; value: string }
  | { cause: 'too_long'; name: string; field: keyof StudentProfile; maxLength: number }
);

/** A fault that excludes the whole file. */
export type ImportFileError =
  | { lineNumber: null; cause: 'not_utf8' | 'too_large' | 'too_many_rows' | 'no_rows' }
  | { lineNumber: number; cause: 'unclosed_quote' };

export type ImportStudentsInput = { students: (CreateStudentInput & { status?: StudentStatus })[] };
