import type { Point } from './drawing';

export type Size = { width: number; height: number };
export type Rectangle = Point & Size;

const COORDINATE_PRECISION = 10_000;

export function clampNumber(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}

/** Returns the largest centred rectangle of `aspectRatio` inside `container`, which is where a player draws. */
export function fitFrame(container: Size, aspectRatio: number): Rectangle {
  const width = Math.min(container.width, container.height * aspectRatio);
  const height = width / aspectRatio;
  return { x: (container.width - width) / 2, y: (container.height - height) / 2, width, height };
}

/** A `viewPoint` outside `frame` moves to its nearest edge. */
export function convertToFramePoint(viewPoint: Point, frame: Rectangle): Point {
  return {
    x: normalizeCoordinate((viewPoint.x - frame.x) / frame.width),
    y: normalizeCoordinate((viewPoint.y - frame.y) / frame.height),
  };
}

export function convertToViewPoint(framePoint: Point, frame: Rectangle): Point {
  return { x: frame.x + framePoint.x * frame.width, y: frame.y + framePoint.y * frame.height };
}

/** Returns the distance between two frame points in the units of `frame`. */
export function measureDistance(start: Point, end: Point, frame: Size): number {
  return Math.hypot((end.x - start.x) * frame.width, (end.y - start.y) * frame.height);
}

function normalizeCoordinate(fraction: number): number {
  return Math.round(clampNumber(fraction, 0, 1) * COORDINATE_PRECISION) / COORDINATE_PRECISION;
}
