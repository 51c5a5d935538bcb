import { once } from 'node:events';
import http from 'node:http';

export function buildCompletion(message, finishReason = 'stop') {
  const choice = { index: 0, message: { role: 'assistant', ...message }, finish_reason: finishReason };
  return JSON.stringify({ object: 'chat.completion', choices: [choice] });
}

/** Runs a loopback chat completions server for the tests of a file. Each test starts with no recorded requests. */
export function setUpModelServer() {
  const modelServer = {
    setReply(content) {
      modelServer.sendResponse = (response) => response.end(buildCompletion({ content }));
    },
  };
  const httpServer = http.createServer((request, response) => {
    let bodyText = '';
    request.setEncoding('utf8').on('data', (chunk) => (bodyText += chunk));
    // A request that times out before its body is read has no `end` event, so it is neither recorded nor answered.
    request.on('end', () => {
      modelServer.requests.push({ path: request.url, headers: request.headers, bodyText, body: JSON.parse(bodyText) });
      modelServer.sendResponse(response);
    });
  });

  beforeAll(async () => {
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    modelServer.url = `http://127.0.0.1:${httpServer.address().port}/v1`;
  });
  beforeEach(() => {
    modelServer.requests = [];
    modelServer.setReply('Model reply');
  });
  afterAll(async () => {
    httpServer.closeAllConnections();
    await once(httpServer.close(), 'close');
  });
  return modelServer;
}
