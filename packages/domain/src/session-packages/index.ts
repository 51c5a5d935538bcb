export * from './coverage';
export * from './credits';
export * from './renewal';
export * from './session-package';
export * from './transitions';
