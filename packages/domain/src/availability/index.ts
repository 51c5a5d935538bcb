export * from './availability';
export * from './exception-ranges';
export * from './formatting';
export * from './free-intervals';
export * from './free-starts';
export * from './slots';
