import { isOnlineLocation, type Session } from '../sessions';
import { formatLocalDate, formatTime, getLocalDate, getLocalDateTime, type DisplayContext } from '../time';
import type { SessionRecordContent } from './session-record';

// The recipient may read the text days later, so dates are never relative.
const DATE_PATTERN = 'dddd, MMMM D';

type RecapParameters = {
  record: SessionRecordContent;
  session: Session;
  nextSession: Session | null;
  studentName: string;
  professionalName: string;
  display: DisplayContext;
  /** The name of `display.timeZone`, such as "New York". */
  timeZoneLabel: string;
};

/** Returns the text that a student or guardian receives. Throws for a private record. */
export function formatSessionRecap(parameters: RecapParameters): string {
  const { record, session, nextSession, studentName, professionalName, display } = parameters;
  if (record.private) throw new Error('record.private must be false, received true');
  const date = getLocalDate(session.startsAt, display.timeZone);
  const paragraphs = [
    `Session recap for ${studentName}\n${session.type} on ${formatLocalDate(date, DATE_PATTERN)}`,
    record.summary,
    record.goals && `What we worked on:\n${record.goals}`,
    record.nextSteps && `Before next time:\n${record.nextSteps}`,
    nextSession && formatNextSession(nextSession, parameters),
    professionalName,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

function formatNextSession({ startsAt, location }: Session, { display, timeZoneLabel }: RecapParameters): string {
  const { date, time } = getLocalDateTime(startsAt, display.timeZone);
  // The student of an online session may be in another zone.
  const zoneSuffix = isOnlineLocation(location) ? ` (${timeZoneLabel} time)` : '';
  return `Next session: ${formatLocalDate(date, DATE_PATTERN)} at ${formatTime(time, display)}${zoneSuffix}`;
}
