import { LIMITS, type RepeatRule, type SessionDetails } from '@tutor/domain';
import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { createOptionalTextSchema } from '../../../forms';

// The other fields are set by pickers, which give only valid values.
export const sessionSchema = v.object({
  studentId: v.pipe(v.string(), v.nonEmpty('Choose a student')),
  startsAt: v.string(),
  durationMin: v.number(),
  type: v.string(),
  location: createOptionalTextSchema(LIMITS.maxLineLength),
  packageId: v.nullable(v.string()),
  repeat: v.custom<RepeatRule | null>(() => true),
});

export type SessionValues = v.InferInput<typeof sessionSchema>;
export type SessionOutput = v.InferOutput<typeof sessionSchema>;
export type SessionFormHandle = UseFormReturn<SessionValues, unknown, SessionOutput>;

export function getSessionValues(details: SessionDetails, repeat: RepeatRule | null = null): SessionValues {
  const { studentId, startsAt, durationMin, type, location, packageId } = details;
  return { studentId, startsAt, durationMin, type, location: location ?? '', packageId: packageId ?? null, repeat };
}
