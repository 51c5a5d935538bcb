import { getChangedFields, type OverwrittenEdit, type TableName } from '@tutor/domain';
import type { PreviewChange } from '../../sync/mutation';
import { FIELD_FORMATS, type DescriptionContext, type Fields } from './field-formats';

export type FieldDescription = { label: string; value: string };

/** What identifies a changed row, and what the change sets. */
export type ChangeDescription = { subject: string; fields: FieldDescription[] };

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

function describeRow(
  table: TableName,
  row: object | null,
  changedFields: object,
  context: DescriptionContext,
): ChangeDescription {
  const rowFields = omitUnsetFields(row ?? {});
  const subjectFields = describeFields(rowFields, SUBJECT_FIELD_NAMES[table], context);
  return {
    subject: subjectFields.map(({ value }) => value).join(' · '),
    fields: describeFields({ ...rowFields, ...changedFields }, Object.keys(changedFields), context),
  };
}

export function describeChange(change: PreviewChange, context: DescriptionContext): ChangeDescription {
  if (change.type === 'insert') {
    return { subject: '', fields: describeFields(omitUnsetFields(change.row), Object.keys(change.row), context) };
  }
  return describeRow(change.table, change.previousRow, change.type === 'update' ? change.fields : {}, context);
}

export function describeOverwrittenEdit(
  { table, id, overwrittenFields }: OverwrittenEdit,
  context: DescriptionContext,
): ChangeDescription {
  return describeRow(table, context.replica.findRow(table, id), overwrittenFields, context);
}

/** Describes how the rows of `changes` now differ from the rows that the user edited. */
export function describeLaterChanges(
  changes: readonly PreviewChange[],
  context: DescriptionContext,
): ChangeDescription[] {
  const descriptions = changes.flatMap(({ table, previousRow }) => {
    const row = context.replica.findRow(table, previousRow?.id);
    return previousRow && row ? [describeRow(table, previousRow, getChangedFields(previousRow, row), context)] : [];
  });
  return descriptions.filter(({ fields }) => fields.length > 0);
}

function omitUnsetFields(row: object): Fields {
  return Object.fromEntries(
    Object.entries(row).filter(([, value]) => value !== null && value !== '' && value !== false),
  );
}
