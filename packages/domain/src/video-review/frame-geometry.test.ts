import { convertToFramePoint, convertToViewPoint, fitFrame } from './frame-geometry';

test.each([
  ['landscape', 2, { x: 0, y: 100, width: 400, height: 200 }],
  ['portrait', 0.5, { x: 100, y: 0, width: 200, height: 400 }],
])('centres a %s frame in a square player', (_orientation, aspectRatio, expected) => {
  expect(fitFrame({ width: 400, height: 400 }, aspectRatio)).toEqual(expected);
});

test('a point drawn on one player has the same frame coordinates on a smaller one', () => {
  const framePoint = convertToFramePoint({ x: 100, y: 250 }, fitFrame({ width: 400, height: 400 }, 2));

  expect(convertToViewPoint(framePoint, fitFrame({ width: 200, height: 100 }, 2))).toEqual({ x: 50, y: 75 });
});

test('a touch outside the frame moves to its nearest edge', () => {
  expect(convertToFramePoint({ x: 450, y: 20 }, { x: 0, y: 100, width: 400, height: 200 })).toEqual({ x: 1, y: 0 });
});
