import type { Job } from '../../jobs/job';

export const syncJobs: Job[] = [];
