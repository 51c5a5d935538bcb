export * from './analysis';
export * from './annotation';
