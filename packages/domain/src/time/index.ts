export * from './calendar';
export * from './formatting';
export * from './instants';
export * from './intervals';
export * from './local-time';
export * from './zoned-days';
