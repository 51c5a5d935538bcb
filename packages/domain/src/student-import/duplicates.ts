import type { StudentProfile } from '../students';
import { normalizeSearchText } from '../text';
import type { ImportRow } from './student-import';

/** Enough digits to identify a number, few enough to ignore its country code and trunk prefix. */
const COMPARED_PHONE_DIGIT_COUNT = 7;

/** What a row repeats: a student of the account, or an earlier row of the file. */
export type DuplicateSource = { type: 'account' } | { type: 'file'; lineNumber: number };

type KnownStudent = { contactKeys: string[]; source: DuplicateSource };

/**
 * Returns the likely duplicates by line number. A duplicate has the same name and no contact details that tell the
 * two apart. Contact details alone never make one, because siblings share them.
 */
export function findDuplicateRows(
  rows: readonly ImportRow[],
  existingStudents: readonly StudentProfile[],
): Map<number, DuplicateSource> {
  const studentsByName = new Map<string, KnownStudent[]>();

  function getNameGroup({ name }: StudentProfile): KnownStudent[] {
    const nameKey = normalizeSearchText(name);
    const group = studentsByName.get(nameKey) ?? [];
    studentsByName.set(nameKey, group);
    return group;
  }

  for (const student of existingStudents) {
    getNameGroup(student).push({ contactKeys: getContactKeys(student), source: { type: 'account' } });
  }
  const duplicates = new Map<number, DuplicateSource>();
  for (const { lineNumber, student } of rows) {
    const group = getNameGroup(student);
    const contactKeys = getContactKeys(student);
    const original = group.find((known) => !hasConflictingContacts(known.contactKeys, contactKeys));
    if (original) duplicates.set(lineNumber, original.source);
    else group.push({ contactKeys, source: { type: 'file', lineNumber } });
  }
  return duplicates;
}

function getContactKeys({ email, guardianEmail, phone, guardianPhone }: StudentProfile): string[] {
  const emailKeys = [email, guardianEmail].map((text) => (text ?? '').toLowerCase());
  const phoneKeys = [phone, guardianPhone].map((text) => (text ?? '').replace(/\D/g, ''));
  return [...emailKeys, ...phoneKeys.map((digits) => digits.slice(-COMPARED_PHONE_DIGIT_COUNT))];
}

/** True when both students have a value in some field, and all such fields differ. */
function hasConflictingContacts(leftKeys: readonly string[], rightKeys: readonly string[]): boolean {
  const isComparable = leftKeys.some((key, index) => key !== '' && rightKeys[index] !== '');
  return isComparable && !leftKeys.some((key, index) => key !== '' && key === rightKeys[index]);
}
