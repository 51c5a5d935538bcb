import {
  formatIntervalTimes,
  formatRelativeDate,
  formatWeekdayDate,
  getLocalDate,
  getSessionInterval,
  isWithinOneDay,
  type DisplayContext,
  type Session,
  type SessionTiming,
} from '@tutor/domain';
import type { Replica } from '../../sync/replica';

/** "Today, 2:00–3:00 PM" or "Sat, Jan 16, 9:00–10:00 AM". */
export function formatSessionTiming(timing: SessionTiming, display: DisplayContext): string {
  const { today, timeZone } = display;
  const date = getLocalDate(timing.startsAt, timeZone);
  const dateText = isWithinOneDay(date, today) ? formatRelativeDate(date, today) : formatWeekdayDate(date, today);
  return `${dateText}, ${formatIntervalTimes(getSessionInterval(timing), display)}`;
}

/** "Overlaps Mia Torres, 2:00–3:00 PM", followed by the count of any further sessions. Null without a session. */
export function describeOverlap(
  replica: Replica,
  sessions: readonly Session[],
  display: DisplayContext,
): string | null {
  const [session, ...otherSessions] = sessions;
  if (!session) return null;
  const { name } = replica.getRow('students', session.studentId);
  const text = `Overlaps ${name}, ${formatIntervalTimes(getSessionInterval(session), display)}`;
  return otherSessions.length > 0 ? `${text}, and ${otherSessions.length} more` : text;
}
