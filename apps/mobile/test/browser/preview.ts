import type { BrowserContext, Page } from 'playwright-core';
import { createHttpClient } from '../../../server/test/http-client';
import { forkTestServer } from '../../../server/test/remote/fork-test-server';
import type { AccountFields, createAccount } from '../../../server/test/test-server';
import { launchChromium } from './launch-chromium';
import { startPreviewServer } from './preview-server';

/** Tuesday 12 January 2027, 1:40 PM in `PREVIEW_TIME_ZONE`. */
export const PREVIEW_NOW = '2027-01-12T18:40:00.000Z';
export const PREVIEW_TIME_ZONE = 'America/New_York';

export const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
export const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 16 } };

export type PhoneOptions = AccountFields & { isSignedIn?: boolean; hasDemoData?: boolean };
type TestAccount = Awaited<ReturnType<typeof createAccount>>;

/** Starts a test server, the built preview and Chromium. */
export async function startPreview() {
  const previewServer = await startPreviewServer();
  const browser = await launchChromium();
  const server = await forkTestServer();
  await server.call('setNow', PREVIEW_NOW);

  /** Creates an account and a phone-sized page. The app starts at the first `openPath`. */
  async function createPhone({ isSignedIn = true, hasDemoData = false, ...fields }: PhoneOptions = {}) {
    const account = await server.call<TestAccount>('createAccount', { timezone: PREVIEW_TIME_ZONE, ...fields });
    if (hasDemoData) await server.call('seedPractice', account.professionalId);
    const client = createHttpClient(server.url, account);

    const context = await browser.newContext({
      deviceScaleFactor: 2,
      hasTouch: true,
      locale: 'en-US',
      timezoneId: PREVIEW_TIME_ZONE,
    });
    const page = await context.newPage();
    const setPhoneSize = await createSizeSetter(context, page);
    await setPhoneSize(LARGE_PHONE);
    const storedAccount = {
      professional: (await client.get('/v1/me')).body,
      'auth-tokens': { refreshToken: account.refreshToken, signedOutTokens: [] },
    };
    await presetStorage(page, previewServer.url, server.url, isSignedIn ? storedAccount : {});

    return {
      account,
      client,
      context,
      page,
      server,
      setPhoneSize,
      previewUrl: previewServer.url,
      async openPath(path: string) {
        await page.goto(`${previewServer.url}${path}`);
        await page.locator('[role=button], [role=tab], button').last().waitFor();
      },
      pressButton: (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click(),
      setConnected: (isConnected: boolean) => context.setOffline(!isConnected),
    };
  }

  return {
    browser,
    server,
    createPhone,
    async close() {
      await browser.close();
      await Promise.all([server.close(), previewServer.close()]);
    },
  };
}

async function createSizeSetter(context: BrowserContext, page: Page) {
  const devTools = await context.newCDPSession(page);
  return async ({ viewport, insets }: typeof LARGE_PHONE) => {
    await page.setViewportSize(viewport);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  };
}

/** Fills the origin's storage from a blank page, before the app first runs. */
async function presetStorage(page: Page, previewUrl: string, apiUrl: string, storedValues: object) {
  await page.route(`${previewUrl}/blank`, (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto(`${previewUrl}/blank`);
  await page.evaluate(
    async ({ apiUrl, now, storedValues }) => {
      localStorage.setItem('preview-api-url', apiUrl);
      localStorage.setItem('preview-now', now);
      // The database and store names are idb-keyval's defaults.
      const request = indexedDB.open('keyval-store');
      request.addEventListener('upgradeneeded', () => {
        const store = request.result.createObjectStore('keyval');
        for (const [key, value] of Object.entries(storedValues)) store.put(JSON.stringify(value), key);
      });
      await new Promise((resolve) => request.addEventListener('success', resolve));
    },
    { apiUrl, now: PREVIEW_NOW, storedValues },
  );
}
