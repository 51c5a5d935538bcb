export * from './contacts';
export * from './student';
export * from './transitions';
