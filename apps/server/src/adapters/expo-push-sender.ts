import { setTimeout as sleep } from 'node:timers/promises';
import { PUSH_CHANNEL_ID, splitIntoChunks } from '@tutor/domain';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { PushMessage, PushSender, PushTicket } from './push-sender';

const DEFAULT_URL = 'https://exp.host/--/api/v2/push';
const MAX_MESSAGES_PER_REQUEST = 100;
const MAX_RECEIPTS_PER_REQUEST = 1_000;
// A code point takes at most 6 bytes in JSON, so a message stays below the service's limit of 4,096 bytes.
const MAX_BODY_LENGTH = 400;
const MAX_TITLE_LENGTH = 120;
const REQUEST_TIMEOUT_MS = 15_000;
const MAX_ATTEMPT_COUNT = 4;

const resultSchema = z.object({
  status: z.enum(['ok', 'error']),
  id: z.string().optional(),
  details: z.object({ error: z.string().optional() }).optional(),
});
const ticketsSchema = z.object({ data: z.array(resultSchema) });
const receiptsSchema = z.object({ data: z.record(z.string(), resultSchema) });

type ExpoPushOptions = { url?: string; logger: Logger; firstRetryDelayMs?: number };

/** `url` is the part before `/send` and `/getReceipts`. */
export function createExpoPushSender({
  url = DEFAULT_URL,
  logger,
  firstRetryDelayMs = 1_000,
}: ExpoPushOptions): PushSender {
  async function postWithRetry(path: string, body: object): Promise<unknown> {
    for (let attemptCount = 1; ; attemptCount += 1) {
      const response = await postJson(`${url}${path}`, body);
      if (response?.ok) return response.json();
      await response?.body?.cancel();
      const isRetryable = !response || response.status === 429 || response.status >= 500;
      if (!isRetryable || attemptCount === MAX_ATTEMPT_COUNT) {
        throw new Error(`POST ${path} failed at attempt ${attemptCount} with status ${response?.status ?? 'none'}`);
      }
      await sleep(firstRetryDelayMs * 2 ** (attemptCount - 1));
    }
  }

  /** Any other error, such as `InvalidCredentials`, needs an operator, so it is logged. */
  function isUnregistered(result: z.infer<typeof resultSchema> | undefined): boolean {
    if (result?.status !== 'error') return false;
    if (result.details?.error === 'DeviceNotRegistered') return true;
    logger.warn({ pushError: result.details?.error }, 'The push service refused a message');
    return false;
  }

  return {
    async sendMessages(messages) {
      const tickets: PushTicket[] = [];
      const unregisteredTokens: string[] = [];
      for (const batch of splitIntoChunks(messages, MAX_MESSAGES_PER_REQUEST)) {
        const { data: results } = ticketsSchema.parse(await postWithRetry('/send', batch.map(convertToExpoMessage)));
        for (const [index, { to: token }] of batch.entries()) {
          const result = results[index];
          if (isUnregistered(result)) unregisteredTokens.push(token);
          else if (result?.id) tickets.push({ id: result.id, token });
        }
      }
      return { tickets, unregisteredTokens };
    },
    async fetchUnregisteredTokens(tickets) {
      const unregisteredTokens: string[] = [];
      for (const batch of splitIntoChunks(tickets, MAX_RECEIPTS_PER_REQUEST)) {
        const ids = batch.map(({ id }) => id);
        const { data: receipts } = receiptsSchema.parse(await postWithRetry('/getReceipts', { ids }));
        unregisteredTokens.push(...batch.filter(({ id }) => isUnregistered(receipts[id])).map(({ token }) => token));
      }
      return unregisteredTokens;
    },
  };
}

/** Resolves to null on a network error or a timeout. */
function postJson(url: string, body: object): Promise<Response | null> {
  return fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Accept: 'application/json' },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(() => null);
}

function convertToExpoMessage({ to, title, body, data, ttlS }: PushMessage): object {
  return {
    to,
    title: truncateText(title, MAX_TITLE_LENGTH),
    body: truncateText(body, MAX_BODY_LENGTH),
    data,
    ttl: ttlS,
    sound: 'default',
    priority: 'high',
    channelId: PUSH_CHANNEL_ID,
  };
}

function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join('')}…` : text;
}
