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
  const paragraphs = [title, ...sessions.map((session) => formatSession(session, display))];
  // The student of an online session may be in another zone.
  if (sessions.some(({ location }) => isOnlineLocation(location)))
    paragraphs.push(`Times are in ${timeZoneLabel} time.`);
  return paragraphs.join('\n\n');
}

function formatSession(session: Session, display: DisplayContext): string {
  const dateText = formatWeekdayDate(getLocalDate(session.startsAt, display.timeZone), display.today);
  const timeText = formatIntervalTimes(getSessionInterval(session), display);
  const description = session.location ? `${session.type} · ${session.location}` : session.type;
  return `${dateText}, ${timeText}\n${description}`;
}
