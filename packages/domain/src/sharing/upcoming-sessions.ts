import { getSessionInterval, isOnlineLocation, type Session } from '../sessions';
import type { Student } from '../students';
import { formatIntervalTimes, formatWeekdayDate, getLocalDate, type DisplayContext } from '../time';

type UpcomingSessionsParameters = {
  student: Student;
  /** In start order. */
  sessions: readonly Session[];
  display: DisplayContext;
  /** The name of `display.timeZone`, such as "New York". */
  timeZoneLabel: string;
};

/** Dates are absolute, because the recipient may read the text on a later day. */
export function formatUpcomingSessions({
  student,
  sessions,
  display,
  timeZoneLabel,
}: UpcomingSessionsParameters): string {
  const title = `Upcoming ${sessions.length === 1 ? 'session' : 'sessions'} for ${student.name}`;
  const paragraphs = [title, ...listSessionParagraphs(sessions, display)];
  // The student of an online session may be in another zone.
  if (sessions.some(({ location }) => isOnlineLocation(location))) {
    paragraphs.push(`Times are in ${timeZoneLabel} time.`);
  }
  return paragraphs.join('\n\n');
}

/** A type and location that every session shares, as in a series, is written once. */
function listSessionParagraphs(sessions: readonly Session[], display: DisplayContext): string[] {
  const descriptions = new Set(sessions.map(describeSession));
  if (sessions.length > 1 && descriptions.size === 1) {
    return [sessions.map((session) => `• ${formatSessionTime(session, display)}`).join('\n'), ...descriptions];
  }
  return sessions.map((session) => `${formatSessionTime(session, display)}\n${describeSession(session)}`);
}

function describeSession({ type, location }: Session): string {
  return location ? `${type} · ${location}` : type;
}

function formatSessionTime(session: Session, display: DisplayContext): string {
  const dateText = formatWeekdayDate(getLocalDate(session.startsAt, display.timeZone), display.today);
  return `${dateText}, ${formatIntervalTimes(getSessionInterval(session), display)}`;
}
