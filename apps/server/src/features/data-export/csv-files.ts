import {
  getLocalDate,
  getLocalDateTime,
  getPackageStatus,
  MESSAGE_KIND_LABELS,
  PAYMENT_METHOD_LABELS,
  STATUS_LABELS,
  type Instant,
} from '@tutor/domain';
import { defineCsvFile } from './define-csv-file';
import * as queries from './queries';
import type { ExportFile, Snapshot } from './snapshot';

/** "2027-01-12 14:00" in the professional's zone, which a spreadsheet reads as a date in every locale. */
function formatDateTime(instant: Instant, { professional }: Snapshot): string {
  const { date, time } = getLocalDateTime(instant, professional.timezone);
  return `${date} ${time}`;
}

function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}

export const CSV_FILES: readonly ExportFile[] = [
  defineCsvFile({
    name: 'students.csv',
    buildQuery: queries.buildStudentsQuery,
    columns: {
      Name: (row) => row.name,
      Status: (row) => STATUS_LABELS[row.status],
      Email: (row) => row.email,
      Phone: (row) => row.phone,
      Level: (row) => row.level,
      Goals: (row) => row.goals,
      Notes: (row) => row.notes,
      Parent: (row) => row.guardianName,
      'Parent email': (row) => row.guardianEmail,
      'Parent phone': (row) => row.guardianPhone,
      Added: (row, snapshot) => formatDateTime(row.createdAt, snapshot),
    },
  }),
  defineCsvFile({
    name: 'sessions.csv',
    buildQuery: queries.buildSessionsQuery,
    columns: {
      Start: (row, snapshot) => formatDateTime(row.startsAt, snapshot),
      Minutes: (row) => row.durationMin,
      Student: (row) => row.studentName,
      Type: (row) => row.type,
      Location: (row) => row.location,
      Status: (row) => STATUS_LABELS[row.status],
      'Cancellation reason': (row) => row.cancelReason,
      Package: (row) => row.packageName,
      'Credit used': (row) => formatBoolean(row.creditUsed),
      'Time zone': (_row, { professional }) => professional.timezone,
    },
  }),
  defineCsvFile({
    name: 'packages.csv',
    buildQuery: queries.buildPackagesQuery,
    columns: {
      Student: (row) => row.studentName,
      Package: (row) => row.name,
      Status: (row, { exportedAt, professional }) =>
        STATUS_LABELS[getPackageStatus(row, getLocalDate(exportedAt, professional.timezone))],
      Starts: (row) => row.startsOn,
      Expires: (row) => row.expiresOn,
      Sessions: (row) => row.totalSessions,
      Used: (row) => row.usedSessions,
      Price: (row) => Number(row.price),
      Paid: (row) => Number(row.paidAmount),
      Currency: (row) => row.currency,
    },
  }),
  defineCsvFile({
    name: 'payments.csv',
    buildQuery: queries.buildPaymentsQuery,
    columns: {
      Date: (row) => row.paidOn,
      Student: (row) => row.studentName,
      Package: (row) => row.packageName,
      Amount: (row) => Number(row.amount),
      Currency: (row) => row.currency,
      Method: (row) => PAYMENT_METHOD_LABELS[row.method],
    },
  }),
  defineCsvFile({
    name: 'records.csv',
    buildQuery: queries.buildRecordsQuery,
    columns: {
      Session: (row, snapshot) => formatDateTime(row.startsAt, snapshot),
      Student: (row) => row.studentName,
      Summary: (row) => row.summary,
      'Goals worked on': (row) => row.goals,
      'Next steps': (row) => row.nextSteps,
      Private: (row) => formatBoolean(row.private),
      Written: (row, snapshot) => formatDateTime(row.createdAt, snapshot),
    },
  }),
  defineCsvFile({
    name: 'messages.csv',
    buildQuery: queries.buildMessagesQuery,
    columns: {
      Written: (row, snapshot) => formatDateTime(row.createdAt, snapshot),
      Student: (row) => row.studentName,
      Kind: (row) => MESSAGE_KIND_LABELS[row.kind],
      Message: (row) => row.body,
    },
  }),
];
