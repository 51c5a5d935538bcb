import {
  countDaysBetween,
  countMinutesBetween,
  formatInstantTime,
  formatLocalDate,
  formatMonthDay,
  formatTime,
  getLocalDateTime,
  REMINDER_LEAD_MIN,
  type DisplayContext,
  type Instant,
  type Notification,
  type NotificationTargetType,
} from '@tutor/domain';
import type { Replica } from '../../sync/replica';

export function getMissingTargetMessage(targetType: NotificationTargetType): string {
  return `This ${targetType} isn't available.`;
}

/** "1:00 PM" today, "Mon" within a week, otherwise "Jan 8". */
export function formatReceivedAt(createdAt: Instant, display: DisplayContext): string {
  const { date, time } = getLocalDateTime(createdAt, display.timeZone);
  const ageDays = countDaysBetween(date, display.today);
  if (ageDays <= 0) return formatTime(time, display);
  return ageDays < 7 ? formatLocalDate(date, 'ddd') : formatMonthDay(date, display.today);
}

/** A reminder's "in 1 hour" is true only on arrival, so the list names the start time unless the session has moved. */
export function formatNotificationTitle(replica: Replica, notification: Notification, display: DisplayContext): string {
  const { kind, title, targetId, createdAt } = notification;
  const session = kind === 'reminder' ? replica.findRow('sessions', targetId) : null;
  if (!session) return title;
  const leadMin = countMinutesBetween(createdAt, session.startsAt);
  if (leadMin < 0 || leadMin > REMINDER_LEAD_MIN) return title;
  return `${replica.getRow('students', session.studentId).name} at ${formatInstantTime(session.startsAt, display)}`;
}
