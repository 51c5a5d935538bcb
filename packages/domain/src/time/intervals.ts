import { compareStrings } from '../text';

/** Half-open: includes `start` and excludes `end`. Both ends are instants, or both are local times. */
export type Interval = { start: string; end: string };

export function hasIntersection(left: Interval, right: Interval): boolean {
  return left.start < right.end && left.end > right.start;
}

export function containsInterval(outer: Interval, inner: Interval): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

/** Returns sorted, disjoint intervals. Adjacent intervals are joined and empty ones are dropped. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const sortedIntervals = intervals
    .filter(({ start, end }) => start < end)
    .sort((left, right) => compareStrings(left.start, right.start));
  const mergedIntervals: Interval[] = [];
  for (const { start, end } of sortedIntervals) {
    const previous = mergedIntervals.at(-1);
    if (!previous || previous.end < start) mergedIntervals.push({ start, end });
    else if (previous.end < end) previous.end = end;
  }
  return mergedIntervals;
}

/** Returns the parts of `intervals` that lie inside `bounds`. */
export function clipIntervals(intervals: readonly Interval[], bounds: Interval): Interval[] {
  return intervals
    .filter((interval) => hasIntersection(interval, bounds))
    .map(({ start, end }) => ({
      start: start < bounds.start ? bounds.start : start,
      end: end > bounds.end ? bounds.end : end,
    }));
}

/** Returns the parts of `intervals` that no interval of `exclusions` covers, sorted and disjoint. */
export function subtractIntervals(intervals: readonly Interval[], exclusions: readonly Interval[]): Interval[] {
  const mergedExclusions = mergeIntervals(exclusions);
  const remainders: Interval[] = [];
  for (const interval of mergeIntervals(intervals)) {
    let start = interval.start;
    for (const exclusion of clipIntervals(mergedExclusions, interval)) {
      if (start < exclusion.start) remainders.push({ start, end: exclusion.start });
      start = exclusion.end;
    }
    if (start < interval.end) remainders.push({ start, end: interval.end });
  }
  return remainders;
}
