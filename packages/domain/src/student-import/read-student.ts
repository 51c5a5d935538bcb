import type { StudentStatus } from '../students';
import type { ColumnMapping, ImportField } from './column-mapping';
import { unescapeSpreadsheetText } from './spreadsheet-text';
import type { ImportedStudent } from './student-import';

/** Google Contacts joins the values of one cell with this. */
const VALUE_SEPARATOR = ' ::: ';
const EMAIL_PLACEHOLDER_PATTERN = /^(#?n\/?a|none|null|unknown|[-–—?]+)$/i;
const MULTILINE_FIELDS: readonly ImportField[] = ['goals', 'notes'];
const CONTACT_FIELDS: readonly ImportField[] = ['email', 'phone', 'guardianEmail', 'guardianPhone'];
const ACTIVE_STATUSES = ['active', 'current', 'enrolled'];
const ARCHIVED_STATUSES = ['inactive', 'archived', 'former'];

/** Returns the student that `cells` describe, without validating it. */
export function readStudent(cells: readonly string[], mapping: ColumnMapping): ImportedStudent {
  const values: Partial<Record<ImportField, string>> = {};
  for (const { columnIndex, field } of mapping) {
    const cell = cells[columnIndex];
    if (cell) values[field] = mergeValues(field, values[field], readCell(field, cell));
  }
  return {
    name: values.name ?? joinNameParts(values.firstName, values.middleName, values.lastName),
    email: readEmail(values.email),
    phone: readFirstValue(values.phone),
    level: values.level ?? null,
    goals: values.goals ?? null,
    notes: values.notes ?? null,
    guardianName: values.guardianName ?? (joinNameParts(values.guardianFirstName, values.guardianLastName) || null),
    guardianEmail: readEmail(values.guardianEmail),
    guardianPhone: readFirstValue(values.guardianPhone),
    status: readStatus(values.status),
  };
}

/** Joins the lines of a single-line field. In a contact field, each line is a separate address or number. */
function readCell(field: ImportField, cell: string): string {
  const text = unescapeSpreadsheetText(cell);
  if (MULTILINE_FIELDS.includes(field)) return text;
  const lines = text.split('\n').map((line) => line.trim());
  return lines.filter(Boolean).join(CONTACT_FIELDS.includes(field) ? '; ' : ' ');
}

/** Goals and notes keep the text of every column. Any other field keeps its preferred column. */
function mergeValues(field: ImportField, preferredValue: string | undefined, value: string): string {
  if (preferredValue === undefined) return value;
  return MULTILINE_FIELDS.includes(field) ? `${preferredValue}\n${value}` : preferredValue;
}

function joinNameParts(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' ');
}

function readFirstValue(cell = ''): string | null {
  return cell.split(VALUE_SEPARATOR)[0]?.trim() || null;
}

function readEmail(cell = ''): string | null {
  if (EMAIL_PLACEHOLDER_PATTERN.test(cell)) return null;
  return readFirstValue(cell.replace(/;|, /, VALUE_SEPARATOR));
}

/** Waiting, Lead, Trial and a missing status are `invited`, like a student added by hand. */
function readStatus(cell = ''): StudentStatus {
  const status = cell.toLowerCase();
  if (ARCHIVED_STATUSES.includes(status)) return 'archived';
  return ACTIVE_STATUSES.includes(status) ? 'active' : 'invited';
}
