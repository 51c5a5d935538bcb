export * from './notification';
export * from './notification-content';
export * from './transitions';
