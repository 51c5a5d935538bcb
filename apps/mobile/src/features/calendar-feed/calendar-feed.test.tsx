import { screen } from '@testing-library/react-native';
import { nodeFetch } from '../../../../server/test/http-client';
import { setUpApp } from '../../../test/set-up-app';
import { pressButton } from '../../../test/user-actions';

const app = setUpApp();

async function openEnabledFeed() {
  const phone = await app.createPhone();
  const { url } = (await phone.client.put('/v1/calendar-feed')).body;
  await phone.launchApp('/calendar-feed');
  return { phone, url };
}

test('turning the feed on offers a webcal subscription', async () => {
  const phone = await app.createPhone();
  await phone.launchApp('/calendar-feed');
  await pressButton('Turn on calendar feed');

  await pressButton('Subscribe');

  expect(phone.adapters.device.openUrl).toHaveBeenCalledWith(expect.stringMatching(/^webcal:\/\/.+\/sessions\.ics$/));
});

test('Subscribe explains what to do when no app opens the link', async () => {
  const { phone } = await openEnabledFeed();
  phone.adapters.device.openUrl.mockRejectedValue(new Error('No Activity found to handle Intent'));

  await pressButton('Subscribe');

  expect(await screen.findByText(/No app on this phone opens calendar links/)).toBeOnTheScreen();
});

test.each([
  ['Copy link', 'copyText'],
  ['Share link', 'shareText'],
])('%s passes the link to %s', async (buttonName, methodName) => {
  const { phone, url } = await openEnabledFeed();

  await pressButton(buttonName);

  expect(phone.adapters.device[methodName]).toHaveBeenCalledWith(url);
});

test('replacing the link revokes the previous one', async () => {
  const { url } = await openEnabledFeed();
  await pressButton('Replace link');

  await pressButton('Replace');

  await screen.findByText('Link replaced');
  expect((await nodeFetch(url)).status).toBe(404);
});

test('turning the feed off revokes the link', async () => {
  const { url } = await openEnabledFeed();
  await pressButton('Turn off');

  await pressButton('Turn off feed');

  await screen.findByRole('button', { name: 'Turn on calendar feed' });
  expect((await nodeFetch(url)).status).toBe(404);
});

test('a screen opened offline loads after reconnecting', async () => {
  const phone = await app.createPhone();
  await phone.launchApp('/students');
  await phone.setConnected(false);
  await phone.openPath('/calendar-feed');
  await screen.findByText('Connect to see your calendar link.');

  await phone.setConnected(true);

  expect(await screen.findByRole('button', { name: 'Turn on calendar feed' })).toBeEnabled();
});
