import { findVideoFileProblem } from './video-limits';

test.each([
  [600, 500_000_000, null],
  [601, 1_000, null],
  [601.01, 1_000, 'too_long'],
  [30, 500_000_001, 'too_large'],
  [0, 1_000, 'unreadable'],
  [NaN, 1_000, 'unreadable'],
  [30, 0, 'unreadable'],
])('a file of %d s and %d bytes has the problem %s', (durationS, sizeBytes, expected) => {
  expect(findVideoFileProblem({ durationS, sizeBytes })).toBe(expected);
});
