import type { MinuteRange } from './schedule-day';

/** The item takes column `columnIndex` of `columnCount` equal columns. */
export type ColumnPosition = { columnIndex: number; columnCount: number };

/** Positions overlapping ranges side by side. A range that overlaps nothing keeps the full width. */
export function assignOverlapColumns<Item extends MinuteRange>(items: readonly Item[]): (Item & ColumnPosition)[] {
  return groupOverlappingItems(items).flatMap((group) => {
    const columnEndMinutes: number[] = [];
    const positionedItems = group.map((item) => {
      const freeIndex = columnEndMinutes.findIndex((endMinute) => endMinute <= item.startMinute);
      const columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
      columnEndMinutes[columnIndex] = item.endMinute;
      return { ...item, columnIndex };
    });
    return positionedItems.map((item) => ({ ...item, columnCount: columnEndMinutes.length }));
  });
}

/** Items are in one group when they overlap directly or through other items. */
function groupOverlappingItems<Item extends MinuteRange>(items: readonly Item[]): Item[][] {
  const groups: Item[][] = [];
  for (const item of [...items].sort((left, right) => left.startMinute - right.startMinute)) {
    const group = groups.at(-1);
    if (group?.some(({ endMinute }) => endMinute > item.startMinute)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}
