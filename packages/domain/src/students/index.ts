export * from './student';
export * from './transitions';
