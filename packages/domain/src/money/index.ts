export * from './price';
export * from './totals';
