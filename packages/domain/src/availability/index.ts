export * from './availability';
export * from './free-intervals';
export * from './free-starts';
