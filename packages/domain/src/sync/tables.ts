import type { AvailabilityException, AvailabilitySlot } from '../availability/availability';
import type { Message } from '../messages/message';
import type { Notification } from '../notifications/notification';
import type { Payment } from '../payments/payment';
import type { SessionPackage } from '../session-packages/session-package';
import type { SessionRecord } from '../session-records/session-record';
import type { Session } from '../sessions/session';
import type { Student } from '../students/student';
import type { Analysis } from '../video-review/analysis';
import type { Annotation } from '../video-review/annotation';
import type { Video } from '../videos/video';

/** The row type of every table that is replicated to the phone. */
export type RowTypes = {
  students: Student;
  packages: SessionPackage;
  sessions: Session;
  availabilitySlots: AvailabilitySlot;
  availabilityExceptions: AvailabilityException;
  payments: Payment;
  sessionRecords: SessionRecord;
  videos: Video;
  analyses: Analysis;
  annotations: Annotation;
  messages: Message;
  notifications: Notification;
};

export type TableName = keyof RowTypes;

/** A referenced table comes before the tables that reference it. */
export const TABLE_NAMES: readonly TableName[] = [
  'students',
  'packages',
  'sessions',
  'availabilitySlots',
  'availabilityExceptions',
  'payments',
  'sessionRecords',
  'videos',
  'analyses',
  'annotations',
  'messages',
  'notifications',
];

export type Row = RowTypes[TableName];
export type RowsByTable = { [Table in TableName]: RowTypes[Table][] };
