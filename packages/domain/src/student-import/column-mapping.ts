import { normalizeSearchText } from '../text';

export const IMPORT_FIELDS = [
  'name',
  'firstName',
  'middleName',
  'lastName',
  'email',
  'phone',
  'level',
  'goals',
  'notes',
  'status',
  'guardianName',
  'guardianFirstName',
  'guardianLastName',
  'guardianEmail',
  'guardianPhone',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** Several columns can fill one field. They are listed in order of preference. */
export type ColumnMapping = readonly { columnIndex: number; field: ImportField }[];

const MAX_HEADER_LENGTH = 80;

const NAME_KEYS = ['fullname', 'name', 'displayname'];
const FIRST_NAME_KEYS = ['firstname', 'givenname', 'forename', 'first'];
const LAST_NAME_KEYS = ['lastname', 'familyname', 'surname', 'last'];
const EMAIL_KEYS = ['email', 'emailaddress', 'email1value', 'email1', 'mail', 'email2value', 'email2address'];
const MOBILE_PHONE_KEYS = ['mobilephone', 'mobile', 'mobilenumber', 'cellphone', 'cell'];
const OTHER_PHONE_KEYS = ['phone', 'phonenumber', 'phoneno', 'phone1value', 'phone1', 'telephone', 'tel'];
const PHONE_KEYS = [...MOBILE_PHONE_KEYS, ...OTHER_PHONE_KEYS, 'primaryphone', 'homephone', 'businessphone'];

const STUDENT_NOUNS = ['student', 'client', 'player', 'athlete', 'pupil'];
const STUDENT_PREFIXES = [...STUDENT_NOUNS, '', 'contact'];
const GUARDIAN_NOUNS = ['parent', 'guardian', 'parentguardian', 'parentorguardian', 'parent1', 'parentcontact1'];

/** The recognised headers of each field, as `getHeaderKey` returns them, in order of preference. */
const HEADER_KEYS: Record<ImportField, readonly string[]> = {
  name: [...combineKeys(STUDENT_PREFIXES, NAME_KEYS), ...STUDENT_NOUNS, 'names'],
  firstName: combineKeys(STUDENT_PREFIXES, FIRST_NAME_KEYS),
  middleName: ['middlename', 'additionalname'],
  lastName: combineKeys(STUDENT_PREFIXES, LAST_NAME_KEYS),
  email: combineKeys(STUDENT_PREFIXES, EMAIL_KEYS),
  phone: [...combineKeys(STUDENT_PREFIXES, PHONE_KEYS), 'contactnumber'],
  level: [
    'level',
    'grade',
    'levelorgrade',
    'levelgrade',
    'gradelevel',
    'skilllevel',
    'schoolyear',
    'yeargroup',
    'year',
  ],
  goals: ['goals', 'goal'],
  notes: ['notes', 'note', 'comments', 'comment'],
  status: ['status', 'studentstatus'],
  guardianName: combineKeys(GUARDIAN_NOUNS, [...NAME_KEYS, '']),
  guardianFirstName: combineKeys(GUARDIAN_NOUNS, FIRST_NAME_KEYS),
  guardianLastName: combineKeys(GUARDIAN_NOUNS, LAST_NAME_KEYS),
  guardianEmail: combineKeys(GUARDIAN_NOUNS, EMAIL_KEYS),
  guardianPhone: combineKeys(GUARDIAN_NOUNS, PHONE_KEYS),
};

const HEADERS_BY_KEY: ReadonlyMap<string, { field: ImportField; rank: number }> = new Map(
  IMPORT_FIELDS.flatMap((field) => HEADER_KEYS[field].map((key, rank) => [key, { field, rank }] as const)),
);

function combineKeys(prefixes: readonly string[], suffixes: readonly string[]): string[] {
  return prefixes.flatMap((prefix) => suffixes.map((suffix) => prefix + suffix));
}

/** "Parent's E-mail" becomes "parentemail". */
function getHeaderKey(header: string): string {
  return normalizeSearchText(header.slice(0, MAX_HEADER_LENGTH)).replace(/'s|[^a-z0-9]/g, '');
}

export function detectColumnMapping(headers: readonly string[]): ColumnMapping {
  const keys = headers.map(getHeaderKey);
  const fields = keys.map((key) => HEADERS_BY_KEY.get(key)?.field);
  // In "Name, Surname", the name is the first name.
  const isNameFirstName = fields.includes('lastName') && !fields.includes('firstName');
  return keys
    .flatMap((key, columnIndex) => {
      const header = HEADERS_BY_KEY.get(key === 'name' && isNameFirstName ? 'firstname' : key);
      return header ? [{ columnIndex, ...header }] : [];
    })
    .sort((left, right) => left.rank - right.rank || left.columnIndex - right.columnIndex)
    .map(({ columnIndex, field }) => ({ columnIndex, field }));
}

/** Makes the column the preferred source of `field`. A null `field` leaves the column out. */
export function assignColumn(mapping: ColumnMapping, columnIndex: number, field: ImportField | null): ColumnMapping {
  const otherColumns = mapping.filter((column) => column.columnIndex !== columnIndex);
  return field ? [{ columnIndex, field }, ...otherColumns] : otherColumns;
}

export function hasNameColumn(mapping: ColumnMapping): boolean {
  return mapping.some(({ field }) => field === 'name' || field === 'firstName' || field === 'lastName');
}
