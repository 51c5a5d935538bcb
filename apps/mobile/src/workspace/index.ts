export * from './display-context';
export * from './mutation-hooks';
export * from './replica-context';
export * from './sync-hooks';
