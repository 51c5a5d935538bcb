import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { createExpoPushSender } from './expo-push-sender';

const UNREGISTERED_RESULT = { status: 'error', message: 'Not registered', details: { error: 'DeviceNotRegistered' } };

const getReply = jest.fn();
const pushServer = http.createServer(async (request, response) => {
  const { status = 200, data, isReset } = getReply(request.url, await json(request));
  if (isReset) response.destroy();
  else response.writeHead(status).end(JSON.stringify({ data }));
});

function createSender() {
  const url = `http://127.0.0.1:${pushServer.address().port}`;
  return createExpoPushSender({ url, logger: { warn: jest.fn() }, firstRetryDelayMs: 1 });
}

function buildMessage(fields = {}) {
  return { to: 'ExponentPushToken[a]', title: 'Title', body: 'Body', data: { notificationId: 'id' }, ...fields };
}

beforeAll(() => once(pushServer.listen(0, '127.0.0.1'), 'listening'));
beforeEach(() => getReply.mockReset().mockReturnValue({ data: [{ status: 'ok', id: 'ticket-1' }] }));
afterAll(() => pushServer.close().closeAllConnections());

test('sends at most 100 messages in a request', async () => {
  await createSender().sendMessages(Array.from({ length: 250 }, () => buildMessage()));

  expect(getReply.mock.calls.map(([, messages]) => messages.length)).toEqual([100, 100, 50]);
});

test('sends the time to live and the Android channel', async () => {
  await createSender().sendMessages([buildMessage({ ttlS: 3_600 })]);

  expect(getReply.mock.calls).toMatchObject([['/send', [{ ttl: 3_600, channelId: 'default' }]]]);
});

test('keeps a long message below 4,096 bytes', async () => {
  await createSender().sendMessages([buildMessage({ title: '\u0001'.repeat(500), body: '\u0001'.repeat(10_000) })]);

  expect(Buffer.byteLength(JSON.stringify(getReply.mock.calls[0][1]))).toBeLessThan(4_096);
});

test('separates tickets from unregistered tokens in a 200 response', async () => {
  getReply.mockReturnValue({ data: [UNREGISTERED_RESULT, { status: 'ok', id: 'ticket-2' }, { status: 'error' }] });

  const result = await createSender().sendMessages(['first', 'second', 'third'].map((to) => buildMessage({ to })));

  expect(result).toEqual({ unregisteredTokens: ['first'], tickets: [{ id: 'ticket-2', token: 'second' }] });
});

test.each([{ status: 429 }, { status: 503 }, { isReset: true }])('retries after %j', async (failure) => {
  getReply.mockReturnValueOnce(failure);

  const { tickets } = await createSender().sendMessages([buildMessage()]);

  expect(tickets).toEqual([{ id: 'ticket-1', token: 'ExponentPushToken[a]' }]);
});

test.each([
  [400, 'POST /send failed at attempt 1 with status 400'],
  [500, 'POST /send failed at attempt 4 with status 500'],
])('rejects when every response has status %i', async (status, expectedMessage) => {
  getReply.mockReturnValue({ status });

  await expect(createSender().sendMessages([buildMessage()])).rejects.toThrow(expectedMessage);
});

test('finds unregistered tokens in receipts', async () => {
  getReply.mockReturnValue({ data: { delivered: { status: 'ok' }, refused: UNREGISTERED_RESULT } });
  const tickets = ['delivered', 'refused', 'unknown'].map((id) => ({ id, token: `${id}-token` }));

  expect(await createSender().fetchUnregisteredTokens(tickets)).toEqual(['refused-token']);
});

test('requests at most 1,000 receipts at a time', async () => {
  getReply.mockReturnValue({ data: {} });

  await createSender().fetchUnregisteredTokens(Array.from({ length: 1_001 }, () => ({ id: 'id', token: 'token' })));

  expect(getReply.mock.calls.map(([, { ids }]) => ids.length)).toEqual([1_000, 1]);
});
