import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { hashWithServerKey } from './secrets';

const HOUR_S = 3_600;
const QUARTER_HOUR_S = 900;

/** `duration` is in seconds. The limits per address leave room for a club's shared Wi-Fi. */
const RATE_LIMITS = {
  passwordFailuresPerAccountAndAddress: { points: 10, duration: QUARTER_HOUR_S },
  passwordFailuresPerAddress: { points: 100, duration: QUARTER_HOUR_S },
  passwordFailuresPerAccount: { points: 200, duration: HOUR_S },
  emailsPerAccountAndAddress: { points: 5, duration: QUARTER_HOUR_S },
  emailsPerAddress: { points: 300, duration: HOUR_S },
  emailsPerAccount: { points: 30, duration: HOUR_S },
  redemptionsPerAddress: { points: 600, duration: HOUR_S },
  tokenRequestsPerAddress: { points: 6_000, duration: QUARTER_HOUR_S },
  refreshesPerAccount: { points: 1_000, duration: QUARTER_HOUR_S },
} as const;

/** `subject` holds the values that identify what is counted, such as an email and an IP address. */
export type RateCounter = { limitName: keyof typeof RATE_LIMITS; subject: string[] };

/**
 * Adds a point to each counter in order, and throws 429 at the first that exceeds its limit. List the narrowest
 * first: a refused caller then cannot use up a limit that others share.
 */
export async function consumeRateLimits(services: Services, counters: readonly RateCounter[]): Promise<void> {
  for (const { limitName, subject } of counters) {
    try {
      await createLimiter(services, limitName).consume(hashWithServerKey(services.config, ...subject));
    } catch (error) {
      throw error instanceof RateLimiterRes ? createRateLimitError(error) : error;
    }
  }
}

/** Throws 429 when a counter has no point left. It adds no point. */
export async function assertBelowRateLimits(services: Services, counters: readonly RateCounter[]): Promise<void> {
  for (const { limitName, subject } of counters) {
    const state = await createLimiter(services, limitName).get(hashWithServerKey(services.config, ...subject));
    if (state?.remainingPoints === 0) throw createRateLimitError(state);
  }
}

/** Counts a request for a sign-up code or a reset link, whether or not `email` has an account. */
export function limitEmailRequest(services: Services, email: string, ipAddress: string): Promise<void> {
  return consumeRateLimits(services, [
    { limitName: 'emailsPerAccountAndAddress', subject: [email, ipAddress] },
    { limitName: 'emailsPerAddress', subject: [ipAddress] },
    { limitName: 'emailsPerAccount', subject: [email] },
  ]);
}

/** Counts an attempt to use a sign-up code or a reset link. */
export function limitRedemption(services: Services, ipAddress: string): Promise<void> {
  return consumeRateLimits(services, [{ limitName: 'redemptionsPerAddress', subject: [ipAddress] }]);
}

/** Counts a refresh or a sign-out. */
export function limitTokenRequest(services: Services, ipAddress: string): Promise<void> {
  return consumeRateLimits(services, [{ limitName: 'tokenRequestsPerAddress', subject: [ipAddress] }]);
}

function createLimiter({ pool }: Services, limitName: RateCounter['limitName']): RateLimiterPostgres {
  return new RateLimiterPostgres({
    ...RATE_LIMITS[limitName],
    keyPrefix: limitName,
    storeClient: pool,
    storeType: 'pool',
    // A migration creates the table and a job deletes its expired rows, so a limiter holds no state or timer.
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

function createRateLimitError({ msBeforeNext }: RateLimiterRes): ApiError {
  const retryAfterS = Math.ceil(msBeforeNext / 1000);
  return new ApiError(429, 'rate_limited', `The rate limit is reached, retry after ${retryAfterS} s`, { retryAfterS });
}
