export * from './following-sessions';
export * from './recurrence';
export * from './series-pattern';
export * from './series-plan';
export * from './transitions';
