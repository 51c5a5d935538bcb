import { addMinutes, MINUTES_PER_DAY, type Instant } from '@tutor/domain';
import { foldLines, ICalCalendar, type ICalEventData } from 'ical-generator';
import type { AccountScope } from '../../database/schema';
import { listFeedEvents, type FeedEvent } from './repository';

const HISTORY_DAY_COUNT = 90;
const REFRESH_INTERVAL_S = 3_600;
const MAX_LINE_SIZE_BYTES = 75;
const END_LINE = 'END:VCALENDAR';

/** Returns the iCalendar text. Times are in UTC, so no calendar app has to agree with the server about DST rules. */
export async function buildCalendar(scope: AccountScope, now: Instant): Promise<string> {
  const events = await listFeedEvents(scope, addMinutes(now, -HISTORY_DAY_COUNT * MINUTES_PER_DAY));
  // ical-generator does not escape `name`, so it must not contain a user's text.
  const calendar = new ICalCalendar({ name: 'Sessions', ttl: REFRESH_INTERVAL_S });
  const headerText = calendar.toString().replace(END_LINE, '');
  // `calendar.toString()` folds every line one character at a time, which blocks the process on a full schedule.
  const eventTexts = events.map((event) => foldLongLines(calendar.createEvent(buildEventData(event)).toString()));
  return `${headerText}${eventTexts.join('')}${END_LINE}\r\n`;
}

function foldLongLines(text: string): string {
  return text.replace(/.+/g, (line) => (Buffer.byteLength(line) > MAX_LINE_SIZE_BYTES ? foldLines(line) : line));
}

function buildEventData(event: FeedEvent): ICalEventData {
  return {
    id: event.id,
    sequence: event.version,
    stamp: new Date(event.updatedAt),
    start: new Date(event.startsAt),
    end: new Date(addMinutes(event.startsAt, event.durationMin)),
    summary: replaceControlCharacters(`${event.studentName} · ${event.type}`),
    location: event.location ? replaceControlCharacters(event.location) : null,
  };
}

/** RFC 5545 forbids control characters in text, and ical-generator escapes only CR and LF. */
function replaceControlCharacters(text: string): string {
  return text.replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ');
}
