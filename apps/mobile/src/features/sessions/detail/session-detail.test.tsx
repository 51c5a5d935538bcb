import { screen, waitFor } from '@testing-library/react-native';
import { createPackage, createSession, fetchRow } from '../../../../../server/test/factories';
import { setUpApp } from '../../../../test/set-up-app';
import { pressButton, setSwitch } from '../../../../test/user-actions';

const app = setUpApp();

/** Opens the detail of a session that is linked to a 10-session package. */
async function openSession(sessionFields) {
  const phone = await app.createPhone();
  const sessionPackage = await createPackage(phone.client);
  const session = await createSession(phone.client, { sessionPackage, ...sessionFields });
  await phone.launchApp(`/sessions/${session.id}`);
  return { phone, fetchSession: () => fetchRow(phone.client, 'sessions', session.id) };
}

describe('location', () => {
  test('Join opens the link', async () => {
    const { phone } = await openSession({ location: 'https://meet.example.com/mia' });

    await pressButton(/Join/);

    expect(phone.adapters.device.openUrl).toHaveBeenCalledWith('https://meet.example.com/mia');
  });

  test('text with another URL scheme is only a destination for Directions', async () => {
    const { phone } = await openSession({ location: 'tel:5550100' });

    await pressButton(/Directions/);

    expect(phone.adapters.device.openUrl).toHaveBeenCalledWith(expect.stringMatching(/^https:.*=tel%3A5550100$/));
  });
});

describe('no-show', () => {
  test('uses a credit by default', async () => {
    const { fetchSession } = await openSession();

    await pressButton('No-show');

    await waitFor(async () => expect(await fetchSession()).toMatchObject({ status: 'no_show', creditUsed: true }));
  });

  test('can be excused', async () => {
    const { fetchSession } = await openSession();
    await pressButton('No-show');

    await setSwitch('Charge a credit', false);

    await waitFor(async () => expect(await fetchSession()).toMatchObject({ status: 'no_show', creditUsed: false }));
  });

  test('can be corrected to scheduled', async () => {
    await openSession();
    await pressButton('No-show');

    await pressButton('Change status');
    await pressButton('Back to scheduled');

    expect(await screen.findByText('Session is scheduled again · 1 credit returned')).toBeOnTheScreen();
  });
});
