export * from './display-context';
export * from './mutation-hooks';
export * from './sync-hooks';
export * from './use-replica';
