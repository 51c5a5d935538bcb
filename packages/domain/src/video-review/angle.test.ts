import fc from 'fast-check';
import { measureAngle } from './angle';

function buildAngle(...coordinates) {
  return { type: 'angle', points: coordinates.map(([x, y]) => ({ x, y })) };
}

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
