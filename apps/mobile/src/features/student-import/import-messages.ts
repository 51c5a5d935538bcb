import { LIMITS, type ImportField, type ImportFileError, type ImportRowError } from '@tutor/domain';

export const MAX_SIZE_TEXT = `${LIMITS.maxImportSizeBytes / 1_000_000}\u00a0MB`;
export const MAX_ROWS_TEXT = `${LIMITS.maxImportRowCount.toLocaleString('en-US')} rows`;

const FIELD_LABELS: Record<ImportField, string> = {
  name: 'Name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  email: 'Email',
  phone: 'Phone',
  level: 'Level or grade',
  goals: 'Goals',
  notes: 'Notes',
  status: 'Status',
  guardianName: 'Parent or guardian',
  guardianFirstName: "Parent's first name",
  guardianLastName: "Parent's last name",
  guardianEmail: "Parent's email",
  guardianPhone: "Parent's phone",
};

export function getFieldLabel(field: ImportField | null): string {
  return field ? FIELD_LABELS[field] : 'Not imported';
}

export function describeFileError(error: ImportFileError, fileName: string): { title: string; message: string } {
  switch (error.cause) {
    case 'not_utf8':
      return {
        title: "Can't read this kind of file",
        message: `Open ${fileName} in Excel and choose Save As, then CSV UTF-8. In Google Sheets or Numbers, export it as CSV.`,
      };
    case 'too_large':
      return {
        title: `This file is larger than ${MAX_SIZE_TEXT}`,
        message: `Remove the columns you don't need from ${fileName}, or split it into smaller files.`,
      };
    case 'too_many_rows':
      return {
        title: `This file has more than ${MAX_ROWS_TEXT}`,
        message: `Split ${fileName} into smaller files and import them one at a time.`,
      };
    case 'no_rows':
      return { title: 'No students in this file', message: `${fileName} is empty or has only column names.` };
    case 'unclosed_quote':
      return {
        title: `Line ${error.lineNumber} has an unclosed quotation mark`,
        message: `Remove or close it in ${fileName}, then choose the file again.`,
      };
  }
}

export function describeRowError(error: ImportRowError): string {
  switch (error.cause) {
    case 'missing_name':
      return 'The name is missing.';
    case 'unclosed_quote':
      return "A quotation mark isn't closed at the end of its cell.";
    case 'extra_cells':
      return 'There are more cells than columns. Look for a stray comma or semicolon.';
    case 'invalid_email':
      return `${FIELD_LABELS[error.field]} isn't a valid address: ${error.value}`;
    case 'too_long':
      return `${FIELD_LABELS[error.field]} can have at most ${error.maxLength.toLocaleString('en-US')} characters.`;
  }
}
