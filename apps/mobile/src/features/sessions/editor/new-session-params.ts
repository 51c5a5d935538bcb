import { isValidLocalDate, isValidSessionDuration, normalizeInstant } from '@tutor/domain';
import * as v from 'valibot';

/** A link can carry anything, so an invalid parameter is ignored. */
function createParamSchema<Output>(
  schema: v.GenericSchema<string, Output>,
): v.GenericSchema<unknown, Output | undefined> {
  return v.fallback(v.optional(schema), undefined);
}

function isValidInstant(text: string): boolean {
  return isValidLocalDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text));
}

export const newSessionParamsSchema = v.object({
  studentId: createParamSchema(v.string()),
  /** Extends this series of `studentId`. */
  seriesId: createParamSchema(v.string()),
  date: createParamSchema(v.pipe(v.string(), v.check(isValidLocalDate))),
  startsAt: createParamSchema(v.pipe(v.string(), v.check(isValidInstant), v.transform(normalizeInstant))),
  durationMin: createParamSchema(v.pipe(v.string(), v.transform(Number), v.check(isValidSessionDuration))),
});
