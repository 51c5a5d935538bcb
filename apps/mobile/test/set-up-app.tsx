import path from 'node:path';
import { getMockContext } from 'expo-router/testing-library';
import { render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { TEST_NOW } from '../../server/test/fake-clock';
import { createHttpClient } from '../../server/test/http-client';
import { forkTestServer } from '../../server/test/remote/fork-test-server';
import { AccountStorage } from '../src/account/account-storage';
import { AppRoot } from '../src/navigation/app-root';
import { createFakeAdapters } from './adapters/fake-adapters';
import { runUserAction } from './user-actions';

const routeContext = getMockContext(path.join(__dirname, '../src/app'));

/** Runs one real server for the tests of a file. Each test creates its own account and phone. */
export function setUpApp() {
  const app = { createPhone };
  beforeAll(async () => {
    app.server = await forkTestServer();
  });
  beforeEach(() => app.server.call('setNow', TEST_NOW));
  afterAll(() => app.server.close());

  /** `phone.client` calls the API as the same account, like a second device. */
  async function createPhone({ isSignedIn = true, ...accountFields } = {}) {
    const account = await app.server.call('createAccount', accountFields);
    const client = createHttpClient(app.server.url, account);
    const adapters = createFakeAdapters(app.server.url);
    if (isSignedIn) {
      const { body: professional } = await client.get('/v1/me');
      await new AccountStorage(adapters).saveAccount({ professional, refreshToken: account.refreshToken });
    }

    async function launchApp(initialPath = '/') {
      render(<AppRoot adapters={adapters} routeContext={routeContext} initialPath={initialPath} />);
      await waitFor(() => expect(screen.getAllByRole(/^(button|tab)$/)).not.toHaveLength(0));
    }

    return {
      account,
      adapters,
      client,
      launchApp,
      /** Ends the app and launches it again with the same storage. */
      async restartApp(initialPath) {
        await runUserAction(() => screen.unmount());
        await launchApp(initialPath);
      },
      openPath: (href) => runUserAction(() => router.push(href)),
      setConnected: (isConnected) => runUserAction(() => adapters.network.setConnected(isConnected)),
      /** Moves the clocks of the phone and the server. Call it before launching or restarting the app. */
      async setNow(now) {
        adapters.clock.setNow(now);
        await app.server.call('setNow', now);
        await client.refreshAccessToken();
      },
    };
  }

  return app;
}
