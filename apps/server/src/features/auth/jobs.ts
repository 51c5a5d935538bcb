import type { Job } from '../../jobs/job';
import { deleteExpiredCredentials } from './repository';

export const authJobs: Job[] = [
  {
    name: 'delete-expired-credentials',
    cronPattern: '17 * * * *',
    run: ({ database, clock }) => deleteExpiredCredentials(database, clock.getNow()),
  },
];
