import { formatCount, formatRelativeInstant, type ErrorBody, type TableName } from '@tutor/domain';
import { getErrorCodeMessage } from '../../api/error-messages';
import type { DescriptionContext } from './field-formats';

const ROW_NOUNS: Readonly<Record<TableName, string>> = {
  students: 'student',
  packages: 'package',
  sessions: 'session',
  availabilitySlots: 'time slot',
  availabilityExceptions: 'time off',
  payments: 'payment',
  sessionRecords: 'record',
  messages: 'message',
  videos: 'video',
  annotations: 'note',
  analyses: 'analysis',
  notifications: 'notification',
};

/** Returns the user's words for why the server refused an edit. */
export function describeRejection({ code, details }: ErrorBody, { replica, display }: DescriptionContext): string {
  if (code === 'not_found' && details.table) return `The ${ROW_NOUNS[details.table as TableName]} no longer exists.`;
  const [invalidField] = (details.fields ?? []) as { field: string }[];
  if (invalidField?.field === 'currency') return "The currency no longer matches the package's.";
  const overlappedIds = code === 'session_overlap' ? (details.sessionIds as string[]) : [];
  const session = replica.findRow('sessions', overlappedIds[0]);
  if (!session) return getErrorCodeMessage(code);
  const { name } = replica.getRow('students', session.studentId);
  const othersText = overlappedIds.length > 1 ? ` and ${formatCount(overlappedIds.length - 1, 'other session')}` : '';
  return `Overlaps ${name} (${formatRelativeInstant(session.startsAt, display)})${othersText}`;
}
