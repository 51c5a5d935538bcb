import { measureAngle } from './angle';
import type { Drawing } from './drawing';

/** `text` is empty only when there is a drawing. */
export type Annotation = { id: string; videoId: string; atSeconds: number; text: string; drawing: Drawing | null };

export type CreateAnnotationInput = Omit<Annotation, 'drawing'> & { drawing?: Drawing | null };
export type UpdateAnnotationInput = Partial<Pick<Annotation, 'atSeconds' | 'text' | 'drawing'>>;

/** "Drawing", followed by the degrees of its angles: "Drawing · 122°, 90°". */
export function describeDrawing({ shapes, aspectRatio }: Drawing): string {
  const angles = shapes.flatMap((shape) => measureAngle(shape, aspectRatio) ?? []);
  return angles.length > 0 ? `Drawing · ${angles.map(({ degrees }) => `${degrees}°`).join(', ')}` : 'Drawing';
}
