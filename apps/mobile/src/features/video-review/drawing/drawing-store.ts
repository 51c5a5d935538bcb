import { createDrawingDraft, type DrawingDraft, type Shape, type ShapeType } from '@tutor/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type DrawingState = DrawingDraft & { aspectRatio: number; shapeType: ShapeType };

/** The drawing being edited. It is outside React state, so that a stroke does not render the whole screen. */
export type DrawingStore = StoreApi<DrawingState>;

export function createDrawingStore(aspectRatio: number, shapes: Shape[] = []): DrawingStore {
  const shapeType = shapes.at(-1)?.type ?? 'freehand';
  return createStore(() => ({ ...createDrawingDraft(shapes), aspectRatio, shapeType }));
}
