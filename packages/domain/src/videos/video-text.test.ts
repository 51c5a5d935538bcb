import { formatVideoDuration } from './video-text';

test.each([
  [0, '0:00'],
  [12.9, '0:12'],
  [84, '1:24'],
  [600, '10:00'],
])('formats %d seconds as %s', (durationS, expected) => {
  expect(formatVideoDuration(durationS)).toBe(expected);
});
