import { isValidName, LIMITS, normalizeProfileList, type Professional } from '@tutor/domain';
import type { Control } from 'react-hook-form';
import * as v from 'valibot';
import { createNameSchema, createTextSchema } from '../../forms';

/** `draftText` is typed but not added yet. Saving includes it, so it is never lost. */
export type TagListValue = { tags: string[]; draftText: string };

export function listTags({ tags, draftText }: TagListValue): string[] {
  return normalizeProfileList([...tags, ...draftText.split(',')]);
}

const tagListSchema = v.pipe(
  v.object({ tags: v.array(v.string()), draftText: v.string() }),
  v.transform(listTags),
  v.maxLength(LIMITS.maxProfileListLength, `Add at most ${LIMITS.maxProfileListLength}`),
  v.check((tags) => tags.every(isValidName), `Use at most ${LIMITS.maxNameLength} characters for each`),
);

export const profileSchema = v.object({
  photo: v.object({ photoKey: v.nullable(v.string()), pickedUri: v.nullable(v.string()) }),
  name: createNameSchema('Enter your name'),
  disciplines: tagListSchema,
  bio: createTextSchema(LIMITS.maxTextLength),
  sessionTypes: v.pipe(tagListSchema, v.minLength(1, 'Add at least one session type')),
  timezone: v.string(),
});

export type ProfileFormValues = v.InferInput<typeof profileSchema>;
export type ProfileFormOutput = v.InferOutput<typeof profileSchema>;
export type ProfileControl = Control<ProfileFormValues, unknown, ProfileFormOutput>;

export function getFormValues(professional: Professional): ProfileFormValues {
  const { photoKey, name, disciplines, bio, sessionTypes, timezone } = professional;
  return {
    photo: { photoKey, pickedUri: null },
    name,
    disciplines: { tags: disciplines, draftText: '' },
    bio,
    sessionTypes: { tags: sessionTypes, draftText: '' },
    timezone,
  };
}
