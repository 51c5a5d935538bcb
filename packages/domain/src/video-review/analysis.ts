import type { Instant } from '../time';

export type Analysis = { id: string; videoId: string; title: string; summary: string; createdAt: Instant };
