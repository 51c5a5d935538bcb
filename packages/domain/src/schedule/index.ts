export * from './formatting';
export * from './overlap-columns';
export * from './schedule-day';
export * from './unavailable-ranges';
export * from './weeks';
