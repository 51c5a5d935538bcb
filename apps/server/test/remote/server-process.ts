import { allowPreviewOrigin } from '../../dev/allow-preview-origin';
import { startTestServer } from '../test-server';
import { createServerControls } from './server-controls';

async function main() {
  const server = await startTestServer();
  const controls = createServerControls(server);
  allowPreviewOrigin(server.httpServer);
  // A cold Babel transform can block the test process for minutes, and the server must not close its sockets meanwhile.
  server.httpServer.keepAliveTimeout = 600_000;

  process.on('message', async ({ callId, name, parameters }) => {
    try {
      process.send({ callId, result: await controls[name](...parameters) });
    } catch (error) {
      process.send({ callId, errorText: error.stack });
    }
  });
  process.once('disconnect', () => server.close().finally(() => process.exit()));
  process.send({ url: server.url });
}

void main();
