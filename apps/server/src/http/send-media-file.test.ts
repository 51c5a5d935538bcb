import { once } from 'node:events';
import http from 'node:http';
import Koa from 'koa';
import { getFixturePath, LANDSCAPE_CLIP } from '../../test/fixtures/video-fixtures';
import { sendMediaFile } from './send-media-file';

const MEDIA_FILE = { mediaDirectory: getFixturePath('.'), storageKey: LANDSCAPE_CLIP, contentType: 'video/mp4' };

const httpServer = http.createServer();

beforeAll(() => once(httpServer.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(httpServer.close(), 'close'));

async function createDisconnectedContext() {
  const clientRequest = http.get(`http://127.0.0.1:${httpServer.address().port}`).on('error', () => undefined);
  const [request, response] = await once(httpServer, 'request');
  clientRequest.destroy();
  await once(response, 'close');
  return new Koa().createContext(request, response);
}

test('resolves when the client disconnected before the call', async () => {
  const ctx = await createDisconnectedContext();

  await expect(sendMediaFile(ctx, MEDIA_FILE)).resolves.toBeUndefined();
});
