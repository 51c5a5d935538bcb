export * from './protocol';
export * from './row-changes';
export * from './split-into-chunks';
export * from './tables';
