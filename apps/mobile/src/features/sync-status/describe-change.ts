import * as domain from '@tutor/domain';
import type { Replica } from '../../sync/replica';

export type DescriptionContext = { replica: Replica; display: domain.DisplayContext };
export type FieldDescription = { label: string; value: string };

type Fields = Record<string, unknown>;
type FormatValue = (value: string, context: DescriptionContext) => string | undefined;

const formatDate: FormatValue = (date, { display }) => domain.formatWeekdayDate(date, display.today);
const formatTime: FormatValue = (time, { display }) => domain.formatTime(time, display);
const formatBoolean: FormatValue = (value) => (value === 'true' ? 'Yes' : 'No');
const formatEnum: FormatValue = (value) =>
  value.charAt(0).toUpperCase() + value.slice(1).replace('_', value === 'no_show' ? '-' : ' ');

const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/** The fields that a user enters, of every table, in display order. Any other field is not shown. */
const FIELD_FORMATS: Record<string, [label: string, formatValue?: FormatValue]> = {
  name: ['Name'],
  studentId: ['Student', (id, { replica }) => replica.findRow('students', id)?.name],
  status: ['Status', formatEnum],
  cancelReason: ['Reason'],
  startsAt: ['Start', (instant, { display }) => domain.formatRelativeInstant(instant, display)],
  durationMin: ['Length', (value) => `${value} min`],
  type: ['Type'],
  location: ['Location'],
  packageId: ['Package', (id, { replica }) => replica.findRow('packages', id)?.name],
  level: ['Level'],
  phone: ['Phone'],
  email: ['Email'],
  guardianName: ['Parent'],
  guardianPhone: ["Parent's phone"],
  guardianEmail: ["Parent's email"],
  totalSessions: ['Sessions'],
  initialUsedSessions: ['Already used'],
  price: ['Price'],
  currency: ['Currency'],
  startsOn: ['Starts', formatDate],
  expiresOn: ['Expires', formatDate],
  amount: ['Amount'],
  paidOn: ['Paid', formatDate],
  method: ['Method', formatEnum],
  weekday: ['Day', (value) => WEEKDAY_NAMES[Number(value)]],
  date: ['Date', formatDate],
  startTime: ['From', formatTime],
  endTime: ['Until', formatTime],
  kind: ['Kind', formatEnum],
  title: ['Title'],
  summary: ['Summary'],
  body: ['Message'],
  text: ['Note'],
  goals: ['Goals'],
  nextSteps: ['Next steps'],
  notes: ['Notes'],
  private: ['Private', formatBoolean],
};

/** Returns the user's words for each field of `fields` that a user can enter. */
export function describeFields(fields: object, context: DescriptionContext): FieldDescription[] {
  return Object.entries(FIELD_FORMATS).flatMap(([name, [label, formatValue]]) => {
    const rawValue = (fields as Fields)[name] as string | number | boolean | null | undefined;
    if (rawValue === undefined) return [];
    if (rawValue === null) return [{ label, value: 'None' }];
    const value = formatValue ? formatValue(String(rawValue), context) : String(rawValue);
    return value === undefined ? [] : [{ label, value }];
  });
}

/** Returns what identifies the changed row, and what the change sets. */
export function describeChange(
  change: domain.RowChange,
  context: DescriptionContext,
): { subject: string; fields: FieldDescription[] } {
  if (change.type === 'insert') return { subject: '', fields: describeFields(omitNullFields(change.row), context) };
  const { status, cancelReason, ...identifyingFields } = omitNullFields(
    context.replica.findRow(change.table, change.id) ?? {},
  );
  const subjectValues = describeFields(identifyingFields, context).map(({ value }) => value);
  return {
    subject: subjectValues.slice(0, change.table === 'students' ? 1 : 2).join(' · '),
    fields: change.type === 'update' ? describeFields(change.fields, context) : [],
  };
}

function omitNullFields(row: object): Fields {
  return Object.fromEntries(Object.entries(row).filter(([, value]) => value !== null));
}
