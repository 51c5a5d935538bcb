import type { OverwrittenEdit, TableName } from '@tutor/domain';
import type { PreviewChange } from '../../sync/mutation';
import { FIELD_FORMATS, type DescriptionContext, type Fields } from './field-formats';

export type FieldDescription = { label: string; value: string };

/** The fields by which a user recognises a row. */
const SUBJECT_FIELD_NAMES: Readonly<Record<TableName, string[]>> = {
  students: ['name'],
  packages: ['name', 'studentId'],
  sessions: ['studentId', 'startsAt'],
  availabilitySlots: ['weekday', 'startTime'],
  availabilityExceptions: ['date'],
  payments: ['packageId', 'amount'],
  sessionRecords: ['sessionId'],
  messages: ['studentId', 'body'],
  videos: ['studentId', 'recordedAt'],
  annotations: ['atSeconds', 'text'],
  analyses: ['title'],
  notifications: ['title'],
};

/** Returns the user's words for those of `fieldNames` that a user can enter. */
function describeFields(row: Fields, fieldNames: readonly string[], context: DescriptionContext): FieldDescription[] {
  return Object.entries(FIELD_FORMATS).flatMap(([name, { label, formatValue }]) => {
    if (!fieldNames.includes(name) || row[name] === undefined) return [];
    const value = row[name] === null || row[name] === '' ? 'None' : formatValue(row[name], context, row);
    return value === undefined ? [] : [{ label, value }];
  });
}

/** Returns what identifies the changed row, and what the change sets. */
export function describeChange(
  change: PreviewChange,
  context: DescriptionContext,
): { subject: string; fields: FieldDescription[] } {
  if (change.type === 'insert') {
    return { subject: '', fields: describeFields(omitUnsetFields(change.row), Object.keys(change.row), context) };
  }
  const previousRow = omitUnsetFields(change.previousRow ?? {});
  const changedFields = change.type === 'update' ? change.fields : {};
  const subjectFields = describeFields(previousRow, SUBJECT_FIELD_NAMES[change.table], context);
  return {
    subject: subjectFields.map(({ value }) => value).join(' · '),
    fields: describeFields({ ...previousRow, ...changedFields }, Object.keys(changedFields), context),
  };
}

export function describeOverwrittenEdit(
  { table, id, overwrittenFields }: OverwrittenEdit,
  context: DescriptionContext,
): FieldDescription[] {
  const row = { ...context.replica.findRow(table, id), ...overwrittenFields };
  return describeFields(row, Object.keys(overwrittenFields), context);
}

function omitUnsetFields(row: object): Fields {
  return Object.fromEntries(
    Object.entries(row).filter(([, value]) => value !== null && value !== '' && value !== false),
  );
}
