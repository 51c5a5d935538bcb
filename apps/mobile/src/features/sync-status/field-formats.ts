import * as domain from '@tutor/domain';
import type { Replica } from '../../sync/replica';

export type DescriptionContext = {
  replica: Replica;
  display: domain.DisplayContext;
  /** The currency in the mutation's input. Another device may have changed the package's since. */
  enteredCurrency?: string;
};
export type Fields = Record<string, unknown>;

type FormatValue<Value> = (value: Value, context: DescriptionContext, row: Fields) => string | undefined;
type FieldFormat = { label: string; formatValue: FormatValue<unknown> };

function defineField<Value>(label: string, formatValue: FormatValue<Value> = String): FieldFormat {
  return { label, formatValue: formatValue as FormatValue<unknown> };
}

function defineEnumField(label: string, valueLabels: Readonly<Record<string, string>>): FieldFormat {
  return defineField(label, (value: string) => valueLabels[value]);
}

const formatDate: FormatValue<string> = (date, { display }) => domain.formatWeekdayDate(date, display.today);
const formatTime: FormatValue<string> = (time, { display }) => domain.formatTime(time, display);
const formatInstant: FormatValue<string> = (instant, { display }) => domain.formatRelativeInstant(instant, display);
const formatBoolean: FormatValue<boolean> = (value) => (value ? 'Yes' : 'No');

/** A package has its own currency, and a payment has its package's. */
const formatAmount: FormatValue<domain.Price> = (amount, { replica, enteredCurrency }, row) => {
  const sessionPackage = replica.findRow('packages', row.packageId as string | undefined) ?? row;
  const currency = enteredCurrency ?? sessionPackage.currency;
  return typeof currency === 'string' ? domain.formatMoney(amount, currency) : domain.formatPriceInput(amount);
};

function formatStudentAndTime(studentId: string, instant: string, { replica, display }: DescriptionContext): string {
  return `${replica.getRow('students', studentId).name} · ${domain.formatRelativeInstant(instant, display)}`;
}

const formatSession: FormatValue<string> = (id, context) => {
  const session = context.replica.findRow('sessions', id);
  return session ? formatStudentAndTime(session.studentId, session.startsAt, context) : undefined;
};

const formatVideo: FormatValue<string> = (id, context) => {
  const video = context.replica.findRow('videos', id);
  return video ? formatStudentAndTime(video.studentId, video.recordedAt, context) : undefined;
};

/** The fields that a user enters, of every table, in display order. Any other field is not shown. */
export const FIELD_FORMATS: Readonly<Record<string, FieldFormat>> = {
  name: defineField('Name'),
  studentId: defineField('Student', (id: string, { replica }) => replica.findRow('students', id)?.name),
  sessionId: defineField('Session', formatSession),
  videoId: defineField('Video', formatVideo),
  status: defineEnumField('Status', domain.STATUS_LABELS),
  cancelReason: defineField('Reason'),
  creditUsed: defineField('Uses a credit', formatBoolean),
  startsAt: defineField('Start', formatInstant),
  durationMin: defineField('Length', (durationMin: number) => `${durationMin} min`),
  type: defineField('Type'),
  location: defineField('Location'),
  packageId: defineField('Package', (id: string, { replica }) => replica.findRow('packages', id)?.name),
  level: defineField('Level'),
  phone: defineField('Phone'),
  email: defineField('Email'),
  guardianName: defineField('Parent'),
  guardianPhone: defineField("Parent's phone"),
  guardianEmail: defineField("Parent's email"),
  totalSessions: defineField('Sessions'),
  initialUsedSessions: defineField('Already used'),
  price: defineField('Price', formatAmount),
  currency: defineField('Currency'),
  startsOn: defineField('Starts', formatDate),
  expiresOn: defineField('Expires', formatDate),
  amount: defineField('Amount', formatAmount),
  paidOn: defineField('Paid', formatDate),
  method: defineEnumField('Method', domain.PAYMENT_METHOD_LABELS),
  weekday: defineField('Day', (weekday: number) => domain.formatWeekday(weekday)),
  date: defineField('Date', formatDate),
  allDay: defineField('All day', formatBoolean),
  startTime: defineField('From', formatTime),
  endTime: defineField('Until', formatTime),
  recordedAt: defineField('Recorded', formatInstant),
  durationS: defineField('Length', domain.formatVideoDuration),
  atSeconds: defineField('At', domain.formatVideoDuration),
  kind: defineEnumField('Kind', domain.MESSAGE_KIND_LABELS),
  title: defineField('Title'),
  summary: defineField('Summary'),
  body: defineField('Message'),
  text: defineField('Note'),
  drawing: defineField('On the video', domain.describeDrawing),
  goals: defineField('Goals'),
  nextSteps: defineField('Next steps'),
  notes: defineField('Notes'),
  private: defineField('Private', formatBoolean),
};
