export * from './protocol';
export * from './row-changes';
export * from './tables';
