export * from './recap';
export * from './session-record';
export * from './transitions';
