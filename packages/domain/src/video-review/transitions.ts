import { createInvalidInputError } from '../domain-error';
import { insertRow, updateRow, type RowChange } from '../sync';
import type { Instant } from '../time';
import type { Video } from '../videos/video';
import type { Analysis, CreateAnalysisInput, UpdateAnalysisInput } from './analysis';
import type { Annotation, CreateAnnotationInput, UpdateAnnotationInput } from './annotation';

export function createAnnotation({ video, input }: { video: Video; input: CreateAnnotationInput }): RowChange[] {
  const { id, atSeconds, text, drawing = null } = input;
  assertWithinVideo(atSeconds, video);
  assertHasContent({ text, drawing });
  return insertRow('annotations', { id, videoId: video.id, atSeconds, text, drawing });
}

type UpdateAnnotationParameters = { video: Video; annotation: Annotation; input: UpdateAnnotationInput };

export function updateAnnotation({ video, annotation, input }: UpdateAnnotationParameters): RowChange[] {
  const { atSeconds, text = annotation.text, drawing = annotation.drawing } = input;
  if (atSeconds !== undefined) assertWithinVideo(atSeconds, video);
  assertHasContent({ text, drawing });
  return updateRow('annotations', annotation, { atSeconds, text, drawing });
}

type CreateAnalysisParameters = { video: Video; input: CreateAnalysisInput; now: Instant };

export function createAnalysis({ video, input, now }: CreateAnalysisParameters): RowChange[] {
  const { id, title, summary } = input;
  const createdAt = input.createdAt && input.createdAt < now ? input.createdAt : now;
  return insertRow('analyses', { id, videoId: video.id, title, summary, createdAt });
}

export function updateAnalysis({ analysis, input }: { analysis: Analysis; input: UpdateAnalysisInput }): RowChange[] {
  return updateRow('analyses', analysis, input);
}

function assertWithinVideo(atSeconds: number, { durationS }: Video): void {
  if (atSeconds >= 0 && atSeconds <= durationS) return;
  throw createInvalidInputError('atSeconds', `must be between 0 and ${durationS}, received ${atSeconds}`);
}

function assertHasContent({ text, drawing }: Pick<Annotation, 'text' | 'drawing'>): void {
  if (text === '' && drawing === null) throw createInvalidInputError('text', 'must not be empty when drawing is null');
}
