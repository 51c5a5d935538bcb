import { addDays, isValidText, LIMITS, TIMES_OF_DAY, type LocalDate, type TimeSearch } from '@tutor/domain';
import { z } from 'zod';
import { localDateSchema } from '../../http/field-schemas';

export const MAX_SEARCH_DATE_COUNT = 14;
const MAX_DAYS_AHEAD = 366;

/** These match JSON, also when malformed or inside prose, but not "{1, 2}", "[ ] Warm up" or "Key dates: [add]". */
const JSON_PATTERNS = [
  /^(\{\s*\}?|\[\s*\]|null)$/, // An empty value
  /^\[\s*["{]/, // An array of strings or objects
  /(?<![=(]\s*)\{\s*["']/, // An object with a quoted key, unless it is assigned or passed in a code example
  /```json/,
  /\bdates"?\s*:\s*\[\s*["']?\d{4}-|timeOfDay|durationMin/, // A key of the time search
];

export const timeSearchSchema = z.strictObject({
  dates: z.array(localDateSchema).min(1).max(MAX_SEARCH_DATE_COUNT),
  timeOfDay: z.enum(TIMES_OF_DAY),
  durationMin: z.int().min(LIMITS.minDurationMin).max(LIMITS.maxDurationMin),
}) satisfies z.ZodType<TimeSearch>;

export type ModelReply = { type: 'text'; text: string } | { type: 'timeSearch'; search: TimeSearch };

/** Throws when the reply is unusable. The error never quotes it. */
export function parseModelReply(replyText: string, today: LocalDate): ModelReply {
  const text = replyText.trim();
  if (text === '' || !isValidText(text, LIMITS.maxTextLength)) {
    throw new Error(`replyText must be 1 to ${LIMITS.maxTextLength} valid characters`);
  }
  if (!JSON_PATTERNS.some((pattern) => pattern.test(text))) return { type: 'text', text };

  const search = parseTimeSearch(text);
  // "This week" can include days that have passed.
  const dates = [...new Set(search.dates)].filter((date) => date >= today).sort();
  const lastAllowedDate = addDays(today, MAX_DAYS_AHEAD);
  if (dates.length === 0 || dates.some((date) => date > lastAllowedDate)) {
    throw new Error(`dates must be between ${today} and ${lastAllowedDate}`);
  }
  return { type: 'timeSearch', search: { ...search, dates } };
}

/** Models often put a code fence or a sentence around the object. */
function parseTimeSearch(text: string): TimeSearch {
  try {
    return timeSearchSchema.parse(JSON.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1)));
  } catch {
    throw new Error('replyText must be plain text or a valid time search');
  }
}
