import fc from 'fast-check';
import { assignOverlapColumns } from './overlap-columns';

function describeColumns(minutePairs) {
  const ranges = minutePairs.map(([startMinute, endMinute]) => ({ startMinute, endMinute }));
  return assignOverlapColumns(ranges).map(({ columnIndex, columnCount }) => `${columnIndex + 1} of ${columnCount}`);
}

function isCollision(left, right) {
  const isOverlap = left !== right && left.startMinute < right.endMinute && right.startMinute < left.endMinute;
  return isOverlap && (left.columnIndex === right.columnIndex || left.columnCount !== right.columnCount);
}

const NINE_TO_TEN = [540, 600];
const TEN_TO_ELEVEN = [600, 660];
const HALF_PAST_NINE_TO_HALF_PAST_TEN = [570, 630];
const NOON_TO_ONE = [720, 780];

test('adjacent ranges keep the full width', () => {
  expect(describeColumns([NINE_TO_TEN, TEN_TO_ELEVEN])).toEqual(['1 of 1', '1 of 1']);
});

test('a column is used again once it is free', () => {
  expect(describeColumns([NINE_TO_TEN, HALF_PAST_NINE_TO_HALF_PAST_TEN, TEN_TO_ELEVEN])).toEqual([
    '1 of 2',
    '2 of 2',
    '1 of 2',
  ]);
});

test('an overlap does not narrow a later range', () => {
  expect(describeColumns([NINE_TO_TEN, NINE_TO_TEN, NOON_TO_ONE])).toEqual(['1 of 2', '2 of 2', '1 of 1']);
});

test('overlapping ranges always have different columns of the same width', () => {
  const rangeArbitrary = fc
    .tuple(fc.integer({ min: 0, max: 1200 }), fc.integer({ min: 15, max: 240 }))
    .map(([startMinute, durationMin]) => ({ startMinute, endMinute: startMinute + durationMin }));

  fc.assert(
    fc.property(fc.array(rangeArbitrary, { maxLength: 20 }), (ranges) => {
      const items = assignOverlapColumns(ranges);

      expect(items.filter((item) => items.some((other) => isCollision(item, other)))).toEqual([]);
    }),
    { seed: 1 },
  );
});
