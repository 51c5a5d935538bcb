import { randomUUID } from 'node:crypto';
import { addMinutes, LIMITS, type Instant } from '@tutor/domain';
import type { AccountScope } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import { runAssistantTransaction } from './assistant-transaction';

const WINDOW_MIN = 60;

type RequestTables = { assistantRequests: { id: string; professionalId: string; requestedAt: Instant } };

/**
 * Counts `sendRequest` toward the limit of the rolling hour, unless it rejects. The request is counted before it
 * starts, so concurrent requests cannot exceed the limit.
 */
export async function runWithinRequestLimit<Result>(
  scope: AccountScope,
  now: Instant,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  const requestId = await runAssistantTransaction(scope, (transaction) => reserveRequest(transaction, now));
  try {
    return await sendRequest();
  } catch (error) {
    const database = scope.database.withTables<RequestTables>();
    await database.deleteFrom('assistantRequests').where('id', '=', requestId).execute();
    throw error;
  }
}

async function reserveRequest(scope: AccountScope, now: Instant): Promise<string> {
  const { professionalId } = scope;
  const database = scope.database.withTables<RequestTables>();
  await database
    .deleteFrom('assistantRequests')
    .where('professionalId', '=', professionalId)
    .where('requestedAt', '<=', addMinutes(now, -WINDOW_MIN))
    .execute();
  const { requestCount } = await database
    .selectFrom('assistantRequests')
    .select(({ fn }) => fn.countAll<number>().as('requestCount'))
    .where('professionalId', '=', professionalId)
    .executeTakeFirstOrThrow();
  if (requestCount >= LIMITS.maxAssistantRequestsPerHour) {
    const message = `At most ${LIMITS.maxAssistantRequestsPerHour} requests are allowed in ${WINDOW_MIN} minutes`;
    throw new ApiError(429, 'assistant_rate_limited', message);
  }
  const id = randomUUID();
  await database.insertInto('assistantRequests').values({ id, professionalId, requestedAt: now }).execute();
  return id;
}
