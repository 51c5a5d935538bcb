export * from './package-statement';
export * from './upcoming-sessions';
