import type { WriteResponse } from '@tutor/domain';
import type { AccountClient } from '../api/account-client';
import { ApiError } from '../api/errors';
import type { ApiRequest } from '../api/http-client';
import type { PendingMutation, QueueState } from './mutation';
import type { MutationQueue } from './mutation-queue';
import {
  confirmMutation,
  listUnsentMutations,
  rejectMutation,
  removeMutation,
  updateMutation,
} from './queue-transitions';

const MAX_SERVER_ERROR_COUNT = 5;
/** These say nothing about the entry itself. On 401 and 403 the account client also stops the engine. */
const RETRYABLE_STATUSES = [401, 403, 429, 502, 503, 504];
// A student import of 2 MB needs this long on a slow connection.
const WRITE_TIMEOUT_MS = 60_000;

type QueueSenderOptions = {
  queue: MutationQueue;
  client: AccountClient;
  clientId: string;
  getRequest: (mutation: PendingMutation) => ApiRequest;
};

/** Sends the unsent entries in order, one at a time. Rejects when the first of them must be retried later. */
export async function sendQueuedMutations(options: QueueSenderOptions): Promise<void> {
  for (;;) {
    const [mutation] = listUnsentMutations(options.queue.store.getState());
    if (!mutation) return;
    await sendMutation(options, mutation);
  }
}

async function sendMutation(options: QueueSenderOptions, mutation: PendingMutation): Promise<void> {
  const { queue, client, clientId, getRequest } = options;
  const request = getRequest(mutation);
  const headers = {
    'Idempotency-Key': mutation.id,
    'X-Client-Id': clientId,
    'X-Base-Version': String(mutation.baseVersion),
    'X-Edited-At': mutation.editedAt,
  };
  try {
    const response = await client.sendRequest<WriteResponse>({ ...request, headers, timeoutMs: WRITE_TIMEOUT_MS });
    await queue.updateState((state) => confirmMutation(state, mutation, response));
  } catch (error) {
    if (!(error instanceof ApiError) || RETRYABLE_STATUSES.includes(error.status)) throw error;
    const serverErrorCount = mutation.serverErrorCount + 1;
    if (error.status >= 500 && serverErrorCount < MAX_SERVER_ERROR_COUNT) {
      await queue.updateState((state) => updateMutation(state, mutation.id, { serverErrorCount }));
      throw error;
    }
    await queue.updateState((state) => applyRefusal(state, mutation, request, error));
  }
}

function applyRefusal(state: QueueState, mutation: PendingMutation, request: ApiRequest, error: ApiError): QueueState {
  const { code, message, details } = error;
  const isAlreadyDeleted = request.method === 'DELETE' && code === 'not_found';
  return isAlreadyDeleted
    ? removeMutation(state, mutation.id)
    : rejectMutation(state, mutation, { code, message, details });
}
