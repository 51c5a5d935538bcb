import type { Clock } from './core-adapters';

export const systemClock: Clock = { getNow: () => new Date().toISOString() };
