export * from './transitions';
export * from './video';
export * from './video-limits';
export * from './video-text';
