export * from './booking';
export * from './overlap';
export * from './package-warning';
export * from './session';
export { hasUsableCredit } from './session-credit';
export * from './status';
