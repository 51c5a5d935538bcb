import type { Job } from '../../jobs/job';

export const videoJobs: Job[] = [];
