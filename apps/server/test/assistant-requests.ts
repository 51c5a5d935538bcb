export const TURNS_PATH = '/v1/assistant/turns';

export function askAssistant(client, fields) {
  return client.post(TURNS_PATH, { content: 'Summarize', ...fields });
}

export function askConcurrently(client, requestCount) {
  return Promise.all(Array.from({ length: requestCount }, () => askAssistant(client)));
}
