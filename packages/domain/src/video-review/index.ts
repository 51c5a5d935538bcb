export * from './analysis';
export * from './angle';
export * from './annotation';
export * from './drawing';
export * from './drawing-draft';
export * from './frame-geometry';
export * from './timeline';
export * from './transitions';
