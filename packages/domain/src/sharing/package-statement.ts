import { formatMoney, isPositivePrice } from '../money';
import { getPackageBalance, PAYMENT_METHOD_LABELS, sortPayments, type Payment } from '../payments';
import { getPackageStatus, getRemainingCredits, type SessionPackage } from '../session-packages';
import type { Session, SessionStatus } from '../sessions';
import type { Student } from '../students';
import { formatCount } from '../text';
import {
  formatLocalDate,
  formatMonthDay,
  formatWeekdayDate,
  getLocalDate,
  type DisplayContext,
  type LocalDate,
} from '../time';

const CREDIT_SUFFIXES: Readonly<Record<SessionStatus, string>> = {
  scheduled: '',
  completed: '',
  no_show: ' (missed)',
  cancelled: ' (late cancellation)',
};

type StatementParameters = {
  student: Student;
  sessionPackage: SessionPackage;
  /** In start order. */
  linkedSessions: readonly Session[];
  payments: readonly Payment[];
  display: DisplayContext;
};

/** Lists the date of each credit used, the sessions left, the payments and the balance. Dates are absolute. */
export function formatPackageStatement(parameters: StatementParameters): string {
  const { student, sessionPackage, display } = parameters;
  const paragraphs = [
    [`${sessionPackage.name} for ${student.name}`, `Statement as of ${formatLocalDate(display.today, 'MMMM D, YYYY')}`],
    listUsageLines(parameters),
    [formatRemainder(sessionPackage, display.today)],
    listBalanceLines(parameters),
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

function listUsageLines({ sessionPackage, linkedSessions, display }: StatementParameters): string[] {
  const { usedSessions, totalSessions, initialUsedSessions } = sessionPackage;
  const initialLines = initialUsedSessions > 0 ? [`• ${formatCount(initialUsedSessions, 'earlier session')}`] : [];
  const sessionLines = linkedSessions
    .filter((session) => session.creditUsed)
    .map(({ startsAt, type, status }) => {
      const dateText = formatWeekdayDate(getLocalDate(startsAt, display.timeZone), display.today);
      return `• ${dateText}: ${type}${CREDIT_SUFFIXES[status]}`;
    });
  return [`Sessions used: ${usedSessions} of ${totalSessions}`, ...initialLines, ...sessionLines];
}

function formatRemainder(sessionPackage: SessionPackage, today: LocalDate): string {
  const countText = formatCount(getRemainingCredits(sessionPackage), 'session');
  const expiryText = formatMonthDay(sessionPackage.expiresOn, today);
  switch (getPackageStatus(sessionPackage, today)) {
    case 'active':
      return `${countText} left, valid through ${expiryText}.`;
    case 'exhausted':
      return 'No sessions left.';
    case 'expired':
      return `Expired on ${expiryText} with ${countText} unused.`;
    case 'cancelled':
      return `Cancelled with ${countText} unused.`;
  }
}

function listBalanceLines({ sessionPackage, payments, display }: StatementParameters): string[] {
  const { price, currency } = sessionPackage;
  if (!isPositivePrice(price) && payments.length === 0) return [];
  const paymentLines = sortPayments(payments).map(({ amount, paidOn, method }) => {
    const methodSuffix = method === 'other' ? '' : ` (${PAYMENT_METHOD_LABELS[method].toLowerCase()})`;
    return `Paid ${formatMonthDay(paidOn, display.today)}: ${formatMoney(amount, currency)}${methodSuffix}`;
  });
  return [`Price: ${formatMoney(price, currency)}`, ...paymentLines, formatBalance(sessionPackage, payments)];
}

function formatBalance(sessionPackage: SessionPackage, payments: readonly Payment[]): string {
  const { currency, cancelled } = sessionPackage;
  const { amountDue, amountOverpaid } = getPackageBalance(sessionPackage, payments);
  if (isPositivePrice(amountOverpaid)) return `Overpaid by ${formatMoney(amountOverpaid, currency)}.`;
  if (isPositivePrice(amountDue)) {
    return `${cancelled ? 'Balance due for the sessions used' : 'Balance due'}: ${formatMoney(amountDue, currency)}`;
  }
  return cancelled ? 'Nothing is due.' : 'Paid in full. Thank you!';
}
