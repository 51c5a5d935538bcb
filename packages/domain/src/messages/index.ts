export * from './message';
export * from './shared-message';
export * from './transitions';
