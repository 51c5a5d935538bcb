export * from './session-record';
