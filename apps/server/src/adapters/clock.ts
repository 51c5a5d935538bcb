import type { Instant } from '@tutor/domain';

export type Clock = { getNow(): Instant };

export const systemClock: Clock = { getNow: () => new Date().toISOString() };
