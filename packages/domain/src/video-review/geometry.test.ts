import fc from 'fast-check';
import { measureAngle } from './angle';
import { describeDrawing } from './annotation';
import { convertToFramePoint, convertToViewPoint, fitFrame } from './frame-geometry';

function buildAngle(...coordinates) {
  return { type: 'angle', points: coordinates.map(([x, y]) => ({ x, y })) };
}

test.each([
  ['landscape', 2, { x: 0, y: 100, width: 400, height: 200 }],
  ['portrait', 0.5, { x: 100, y: 0, width: 200, height: 400 }],
])('centres a %s frame in a square player', (_orientation, aspectRatio, expected) => {
  expect(fitFrame({ width: 400, height: 400 }, aspectRatio)).toEqual(expected);
});

test('a point drawn on one player appears on the same spot of the frame on a smaller one', () => {
  const framePoint = convertToFramePoint({ x: 100, y: 250 }, fitFrame({ width: 400, height: 400 }, 2));

  expect(convertToViewPoint(framePoint, fitFrame({ width: 200, height: 100 }, 2))).toEqual({ x: 50, y: 75 });
});

test('a touch outside the frame moves to its nearest edge', () => {
  expect(convertToFramePoint({ x: 450, y: 20 }, { x: 0, y: 100, width: 400, height: 200 })).toEqual({ x: 1, y: 0 });
});

test.each([
  [1, 45],
  [16 / 9, 29],
  [9 / 16, 61],
])('the diagonal of a frame with aspect ratio %f is at %i degrees', (aspectRatio, expectedDegrees) => {
  expect(measureAngle(buildAngle([1, 0], [0, 0], [1, 1]), aspectRatio).degrees).toBe(expectedDegrees);
});

test('measures the smaller angle when its arms lie on both sides of the negative x axis', () => {
  expect(measureAngle(buildAngle([0, 0], [0.5, 0.5], [0, 1]), 1).degrees).toBe(90);
});

test('a straight limb measures 180 degrees', () => {
  expect(measureAngle(buildAngle([0.5, 0], [0.5, 0.5], [0.5, 1]), 16 / 9).degrees).toBe(180);
});

test('the order of the arms does not change the degrees', () => {
  const coordinate = fc.integer({ min: 0, max: 10_000 }).map((value) => value / 10_000);
  const point = fc.tuple(coordinate, coordinate);
  fc.assert(
    fc.property(point, point, point, (start, vertex, end) => {
      expect(measureAngle(buildAngle(start, vertex, end), 16 / 9).degrees).toBe(
        measureAngle(buildAngle(end, vertex, start), 16 / 9).degrees,
      );
    }),
    { seed: 1 },
  );
});

test('describes a drawing by its angles', () => {
  const shapes = [buildAngle([1, 0], [0, 0], [0, 1]), buildAngle([1, 0], [0, 0], [1, 1])];

  expect(describeDrawing({ aspectRatio: 1, shapes })).toBe('Drawing · 90°, 45°');
});
