export * from './credentials';
export * from './professional';
export * from './profile';
