import type { MinuteRange } from '@tutor/domain';

export const HOUR_HEIGHT = 56;
export const GRID_HEIGHT = 24 * HOUR_HEIGHT;
export const HOUR_LABEL_WIDTH = 44;

export function convertMinuteToOffset(minuteOfDay: number): number {
  return (minuteOfDay / 60) * HOUR_HEIGHT;
}

export function convertOffsetToMinute(offset: number): number {
  return (offset / HOUR_HEIGHT) * 60;
}

export function getRangePosition({ startMinute, endMinute }: MinuteRange): { top: number; height: number } {
  return { top: convertMinuteToOffset(startMinute), height: convertMinuteToOffset(endMinute - startMinute) };
}
