import type { Point, Shape } from './drawing';

/** Directions are clockwise from the positive x axis, as on a screen. */
export type AngleMeasurement = {
  vertex: Point;
  /** A whole number from 0 to 180. */
  degrees: number;
  startRadians: number;
  /** The shorter rotation from the first arm to the second. Negative is counterclockwise. */
  sweepRadians: number;
};

/** Measures an angle as it appears on a frame of `aspectRatio`. Returns null for any other or incomplete shape. */
export function measureAngle({ type, points }: Shape, aspectRatio: number): AngleMeasurement | null {
  const [start, vertex, end] = points;
  if (type !== 'angle' || !start || !vertex || !end) return null;
  const getDirection = (point: Point): number => Math.atan2(point.y - vertex.y, (point.x - vertex.x) * aspectRatio);
  const startRadians = getDirection(start);
  const rotationRadians = getDirection(end) - startRadians;
  const sweepRadians = Math.atan2(Math.sin(rotationRadians), Math.cos(rotationRadians));
  return { vertex, degrees: Math.round((Math.abs(sweepRadians) * 180) / Math.PI), startRadians, sweepRadians };
}

export function translatePoint(origin: Point, directionRadians: number, distance: number): Point {
  return { x: origin.x + Math.cos(directionRadians) * distance, y: origin.y + Math.sin(directionRadians) * distance };
}
