import type { Instant } from '../time';

export type Analysis = { id: string; videoId: string; title: string; summary: string; createdAt: Instant };

export type AnalysisContent = Pick<Analysis, 'title' | 'summary'>;

/** `createdAt` is given only to restore a deleted analysis with its original date. */
export type CreateAnalysisInput = Omit<Analysis, 'createdAt'> & { createdAt?: Instant };
export type UpdateAnalysisInput = Partial<AnalysisContent>;
