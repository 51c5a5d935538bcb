export const SHAPE_TYPES = ['freehand', 'line', 'angle'] as const;
export type ShapeType = (typeof SHAPE_TYPES)[number];

/** In a drawing, `x` and `y` are fractions of the video frame's width and height, from its top left corner. */
export type Point = { x: number; y: number };

/** The second of an angle's three points is its vertex. */
export type Shape = { type: ShapeType; points: Point[] };

/** `aspectRatio` is the frame's width divided by its height. */
export type Drawing = { aspectRatio: number; shapes: Shape[] };

export const DRAWING_LIMITS = { maxShapeCount: 30, minAspectRatio: 0.1, maxAspectRatio: 10 } as const;

export const SHAPE_POINT_COUNTS: Record<ShapeType, { min: number; max: number }> = {
  freehand: { min: 2, max: 400 },
  line: { min: 2, max: 2 },
  angle: { min: 3, max: 3 },
};

export function isCompleteShape({ type, points }: Shape): boolean {
  const { min, max } = SHAPE_POINT_COUNTS[type];
  return points.length >= min && points.length <= max;
}

/** Omits incomplete shapes. Returns null when no shape remains. */
export function createDrawing(shapes: readonly Shape[], aspectRatio: number): Drawing | null {
  const completeShapes = shapes.filter(isCompleteShape);
  return completeShapes.length > 0 ? { aspectRatio, shapes: completeShapes } : null;
}
