export * from './balance';
export * from './monthly-totals';
export * from './payment';
export * from './transitions';
