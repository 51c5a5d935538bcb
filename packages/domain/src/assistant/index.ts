export * from './assistant-turn';
export * from './context';
export * from './summary-prompt';
export * from './time-search';
