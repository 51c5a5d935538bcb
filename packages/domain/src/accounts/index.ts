export * from './professional';
