import {
  EXPIRY_WARNING_DAY_COUNT,
  getPackageStatus,
  getRemainingCredits,
  type SessionPackage,
} from '../session-packages';
import { formatLocation, type Session } from '../sessions';
import { formatCount } from '../text';
import { addDays, countMinutesBetween, formatMonthDay, getInstant, getLocalDate, type Instant } from '../time';
import type { NotificationContent } from './notification';

export const REMINDER_LEAD_MIN = 60;
const EXPIRY_NOTICE_TIME = '09:00';

export type NotificationContext = { studentName: string; now: Instant; timeZone: string };

// Each function returns the notification that is due at `now`, or null.

/** The text is relative, because the server does not know whether the reader uses a 12-hour clock. */
export function getDueReminder(
  session: Session,
  { studentName, now }: NotificationContext,
): NotificationContent | null {
  const remainingMin = Math.ceil(countMinutesBetween(now, session.startsAt));
  if (session.status !== 'scheduled' || remainingMin <= 0 || remainingMin > REMINDER_LEAD_MIN) return null;
  return {
    kind: 'reminder',
    title: `${studentName} in ${remainingMin === 60 ? '1 hour' : formatCount(remainingMin, 'minute')}`,
    body: session.location ? `${session.type} · ${formatLocation(session.location)}` : session.type,
    targetType: 'session',
    targetId: session.id,
  };
}

export function getDueExpiryNotice(
  sessionPackage: SessionPackage,
  context: NotificationContext,
): NotificationContent | null {
  const { studentName, now, timeZone } = context;
  const { id, name, expiresOn, createdAt } = sessionPackage;
  const today = getLocalDate(now, timeZone);
  const dueAt = getInstant(addDays(expiresOn, -EXPIRY_WARNING_DAY_COUNT), EXPIRY_NOTICE_TIME, timeZone);
  if (now < dueAt || createdAt >= dueAt || getPackageStatus(sessionPackage, today) !== 'active') return null;
  return {
    kind: 'package_expiring',
    title: `${studentName}'s package expires ${formatMonthDay(expiresOn, today).replace(' ', '\u00a0')}`,
    body: `${name} · ${getRemainingCredits(sessionPackage)} unused`,
    targetType: 'package',
    targetId: id,
  };
}

export function getDueLastCreditNotice(
  sessionPackage: SessionPackage,
  context: NotificationContext,
): NotificationContent | null {
  const { studentName, now, timeZone } = context;
  const isActive = getPackageStatus(sessionPackage, getLocalDate(now, timeZone)) === 'active';
  const isUsedSinceCreation = sessionPackage.usedSessions > sessionPackage.initialUsedSessions;
  if (!isActive || !isUsedSinceCreation || getRemainingCredits(sessionPackage) !== 1) return null;
  return {
    kind: 'package_expiring',
    title: `${studentName} has 1 session left`,
    body: `${sessionPackage.name} · Renew soon`,
    targetType: 'package',
    targetId: sessionPackage.id,
  };
}
