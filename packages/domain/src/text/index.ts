export * from './compare-strings';
export * from './format-count';
export * from './search';
export * from './validation';
