import { addFrames, alignTimelines, formatPrecisePosition, snapToFrame } from './timeline';

test.each([
  [12.41, 12.4],
  [-3, 0],
  [99, 29.96],
])('snaps %f s to the frame at %f s', (positionS, expected) => {
  expect(snapToFrame(positionS, { durationS: 30, frameRate: 25 })).toBe(expected);
});

test.each([
  [25, 1, 10.04],
  [25, -1, 9.96],
  [200, 1, 10.005],
])('at %i frames per second, adding %i frame to 10 s gives %f s', (frameRate, frameCount, expected) => {
  expect(addFrames(10, frameCount, { durationS: 30, frameRate })).toBe(expected);
});

test('aligned clips share the range in which both have frames, at the higher frame rate', () => {
  const clips = [
    { durationS: 30, frameRate: 30, positionS: 2 },
    { durationS: 9, frameRate: 60, positionS: 5 },
  ];

  expect(alignTimelines(clips)).toEqual({ alignedAtS: 2, durationS: 6, frameRate: 60 });
});

test.each([
  [0, '0:00.00'],
  [12.433, '0:12.43'],
  [59.999, '1:00.00'],
  [600, '10:00.00'],
])('formats %f s precisely as %s', (positionS, expected) => {
  expect(formatPrecisePosition(positionS)).toBe(expected);
});
