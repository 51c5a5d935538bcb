import {
  countDaysBetween,
  formatLocalDate,
  formatMonthDay,
  formatTime,
  getLocalDateTime,
  type DisplayContext,
  type Instant,
  type NotificationTargetType,
} from '@tutor/domain';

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
