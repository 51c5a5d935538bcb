import { buildCompletion, setUpModelServer } from '../../test/model-server';
import { createOpenAiAssistantProvider } from './openai-assistant-provider';

const modelServer = setUpModelServer();
const MESSAGES = [{ role: 'user', content: 'Summarize' }];

function requestCompletion(options = {}) {
  return createOpenAiAssistantProvider({ url: modelServer.url, model: 'coach-8b', ...options }).complete(MESSAGES);
}

afterEach(() => jest.restoreAllMocks());

test('posts the model, the messages and a token limit to chat/completions', async () => {
  await requestCompletion();

  expect(modelServer.requests).toMatchObject([
    { path: '/v1/chat/completions', body: { model: 'coach-8b', messages: MESSAGES, max_tokens: 2048 } },
  ]);
});

test.each([
  ['secret-key', 'Bearer secret-key'],
  [undefined, undefined],
])('with apiKey %s the Authorization header is %s', async (apiKey, expectedHeader) => {
  await requestCompletion({ apiKey });

  expect(modelServer.requests[0].headers.authorization).toBe(expectedHeader);
});

test.each([
  ['plain content', ' Good session.\n'],
  ['content after a <think> block', '<think>\nThe user wants...\n</think>\n\nGood session.'],
  ['content after a closing tag alone', 'The user wants...</think>Good session.'],
])('returns the answer from %s', async (_description, content) => {
  modelServer.setReply(content);

  expect(await requestCompletion()).toBe('Good session.');
});

test.each([
  ['null content', buildCompletion({ content: null }), 'must not be empty'],
  ['blank content', buildCompletion({ content: ' \n' }), 'must not be empty'],
  ['only a <think> block', buildCompletion({ content: '<think>Hmm</think>' }), 'must not be empty'],
  ['an unclosed <think> block', buildCompletion({ content: '<think>Hmm' }), 'must not be empty'],
  ['a refusal', buildCompletion({ content: 'Sorry', refusal: 'I cannot help' }), 'refusal must be empty'],
  ['a reply cut at the token limit', buildCompletion({ content: 'She should not' }, 'length'), 'received length'],
  ['a filtered reply', buildCompletion({ content: 'She' }, 'content_filter'), 'received content_filter'],
  ['no choices', '{"choices":[]}', 'must be a chat completion'],
  ['a body that is not JSON', '<html>Mia</html>', /must be a chat completion$/],
])('rejects %s', async (_description, responseText, expectedMessage) => {
  modelServer.sendResponse = (response) => response.end(responseText);

  await expect(requestCompletion()).rejects.toThrow(expectedMessage);
});

test('rejects a 503 from a model that is loading', async () => {
  modelServer.sendResponse = (response) => response.writeHead(503).end('{"error":{"message":"Loading model"}}');

  await expect(requestCompletion()).rejects.toThrow('received 503');
});

test('does not follow a redirect', async () => {
  modelServer.sendResponse = (response) => response.writeHead(307, { Location: '/other' }).end();

  await Promise.allSettled([requestCompletion()]);

  expect(modelServer.requests).toHaveLength(1);
});

test.each([
  ['headers', () => undefined],
  ['the end of the body', (response) => response.write('{"choices":')],
])('times out while waiting for %s', async (_description, sendResponse) => {
  modelServer.sendResponse = sendResponse;

  await expect(requestCompletion({ timeoutMs: 100 })).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('the default timeout is 30 seconds', async () => {
  const timeoutSpy = jest.spyOn(AbortSignal, 'timeout');

  await requestCompletion();

  expect(timeoutSpy).toHaveBeenCalledWith(30_000);
});
