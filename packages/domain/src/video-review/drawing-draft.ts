import { DRAWING_LIMITS, isCompleteShape, SHAPE_POINT_COUNTS, type Point, type Shape, type ShapeType } from './drawing';
import { measureDistance, type Size } from './frame-geometry';

// Distances are in the units of the `frame` parameter, which are screen points.
const HANDLE_HIT_RADIUS = 18;
const MIN_SEGMENT_LENGTH = 16;
const MIN_FREEHAND_SEGMENT_LENGTH = 3;

type PointAddress = { shapeIndex: number; pointIndex: number };

/** A drawing that is being edited. A stroke is one touch, from `startStroke` to `endStroke`. */
export type DrawingDraft = {
  shapes: Shape[];
  /** The value of `shapes` before each stroke. */
  undoStack: Shape[][];
  /** The point that the current stroke moves or continues from. */
  activePoint: PointAddress | null;
};

export function createDrawingDraft(shapes: Shape[] = []): DrawingDraft {
  return { shapes, undoStack: [], activePoint: null };
}

/** Adds the next point of an incomplete line or angle, picks up an existing point, or starts a shape of `type`. */
export function startStroke(draft: DrawingDraft, type: ShapeType, point: Point, frame: Size): DrawingDraft {
  const undoStack = [...draft.undoStack, draft.shapes];
  const shapes = draft.shapes.filter(isCompleteShape);
  const incompleteShape = draft.shapes.find((shape) => shape.type === type && !isCompleteShape(shape));
  const handle = incompleteShape ? null : findHandle(shapes, type, point, frame);
  if (handle) return { shapes, undoStack, activePoint: handle };
  if (shapes.length >= DRAWING_LIMITS.maxShapeCount) return draft;

  const points = [...(incompleteShape?.points ?? []), point];
  const activePoint = { shapeIndex: shapes.length, pointIndex: points.length - 1 };
  return { shapes: [...shapes, { type, points }], undoStack, activePoint };
}

export function moveStroke(draft: DrawingDraft, point: Point, frame: Size): DrawingDraft {
  if (!draft.activePoint) return draft;
  const { shapeIndex, pointIndex } = draft.activePoint;
  const shape = draft.shapes[shapeIndex];
  const previousPoint = shape?.points[pointIndex];
  if (!shape || !previousPoint) return draft;

  const isFreehand = shape.type === 'freehand';
  if (!isFreehand && shape.points.length > 1) return setPoint(draft, draft.activePoint, point);
  const minLength = isFreehand ? MIN_FREEHAND_SEGMENT_LENGTH : MIN_SEGMENT_LENGTH;
  const isFull = shape.points.length >= SHAPE_POINT_COUNTS[shape.type].max;
  if (isFull || measureDistance(previousPoint, point, frame) < minLength) return draft;
  return setPoint(draft, { shapeIndex, pointIndex: pointIndex + 1 }, point);
}

/** A freehand stroke that never moved is removed. */
export function endStroke(draft: DrawingDraft): DrawingDraft {
  const isEmptyStroke = draft.shapes.some((shape) => shape.type === 'freehand' && !isCompleteShape(shape));
  return isEmptyStroke ? undoStroke(draft) : { ...draft, activePoint: null };
}

export function undoStroke({ shapes, undoStack }: DrawingDraft): DrawingDraft {
  return { shapes: undoStack.at(-1) ?? shapes, undoStack: undoStack.slice(0, -1), activePoint: null };
}

export function clearShapes({ shapes, undoStack }: DrawingDraft): DrawingDraft {
  return { shapes: [], undoStack: [...undoStack, shapes], activePoint: null };
}

/** Only points of the selected `type` are handles, so that a line can start on the vertex of an angle. */
function findHandle(shapes: readonly Shape[], type: ShapeType, point: Point, frame: Size): PointAddress | null {
  if (type === 'freehand') return null;
  for (const [shapeIndex, shape] of shapes.entries()) {
    if (shape.type !== type) continue;
    const pointIndex = shape.points.findIndex((handle) => measureDistance(handle, point, frame) <= HANDLE_HIT_RADIUS);
    if (pointIndex >= 0) return { shapeIndex, pointIndex };
  }
  return null;
}

function setPoint(draft: DrawingDraft, activePoint: PointAddress, point: Point): DrawingDraft {
  const shapes = draft.shapes.map((shape, shapeIndex) => {
    if (shapeIndex !== activePoint.shapeIndex) return shape;
    const points = [...shape.points];
    points[activePoint.pointIndex] = point;
    return { ...shape, points };
  });
  return { ...draft, shapes, activePoint };
}
