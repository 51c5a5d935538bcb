export * from './credits';
export * from './session-package';
export * from './transitions';
