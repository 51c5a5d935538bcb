import {
  formatIntervalTimes,
  formatRelativeDate,
  getLocalDate,
  getSessionInterval,
  type DisplayContext,
  type Session,
  type SessionTiming,
} from '@tutor/domain';
import type { Replica } from '../../sync/replica';

/** "Today, 2:00–3:00 PM". */
export function formatSessionTiming(timing: SessionTiming, display: DisplayContext): string {
  const dateText = formatRelativeDate(getLocalDate(timing.startsAt, display.timeZone), display.today);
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
