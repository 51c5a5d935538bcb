export * from './booking';
export * from './overlap';
export * from './session';
export * from './status';
