import { addMinutes, MINUTES_PER_DAY } from '@tutor/domain';
import type { Job } from '../../jobs/job';

// Twice the lifetime of a refresh token, so a phone that stays signed in always finds its key.
const IDEMPOTENCY_KEY_LIFETIME_MIN = 180 * MINUTES_PER_DAY;

export const syncJobs: Job[] = [
  {
    name: 'delete-expired-idempotency-keys',
    cronPattern: '40 3 * * *',
    async run({ clock, database }) {
      const oldestKeptAt = addMinutes(clock.getNow(), -IDEMPOTENCY_KEY_LIFETIME_MIN);
      await database.deleteFrom('idempotencyKeys').where('createdAt', '<', oldestKeptAt).execute();
    },
  },
];
