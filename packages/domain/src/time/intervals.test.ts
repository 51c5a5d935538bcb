import fc from 'fast-check';
import { mergeIntervals, subtractIntervals } from './intervals';
import { createLocalTime } from './local-time';

const timeArbitrary = fc.integer({ min: 0, max: 48 }).map((halfHourCount) => createLocalTime(halfHourCount * 30));
const intervalsArbitrary = fc.array(fc.record({ start: timeArbitrary, end: timeArbitrary }));
const coversTime = (intervals, time) => intervals.some(({ start, end }) => start <= time && time < end);
const remainsCovered = (intervals, exclusions, time) => coversTime(intervals, time) && !coversTime(exclusions, time);

test('joins adjacent intervals', () => {
  const intervals = [
    { start: '12:00', end: '14:00' },
    { start: '09:00', end: '12:00' },
  ];

  expect(mergeIntervals(intervals)).toEqual([{ start: '09:00', end: '14:00' }]);
});

test('a difference covers exactly the times that are included and not excluded', () => {
  const property = fc.property(intervalsArbitrary, intervalsArbitrary, timeArbitrary, (intervals, exclusions, time) => {
    expect(coversTime(subtractIntervals(intervals, exclusions), time)).toBe(
      remainsCovered(intervals, exclusions, time),
    );
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
