import { screen, waitFor } from '@testing-library/react-native';
import { createCompletedSession, createPackage, createSession, fetchRow } from '../../../../server/test/factories';
import { setUpApp } from '../../../test/set-up-app';
import { pressButton } from '../../../test/user-actions';

const app = setUpApp();

/** An unpaid $550 package of 10 sessions, with one completed on 5 January and one booked. */
async function openPackage() {
  const phone = await app.createPhone();
  const sessionPackage = await createPackage(phone.client, { totalSessions: 10, price: '550.00' });
  await createCompletedSession(phone.client, { sessionPackage, startsAt: '2027-01-05T10:00:00.000Z' });
  await createSession(phone.client, { sessionPackage, startsAt: '2027-01-19T10:00:00.000Z' });
  await phone.launchApp(`/packages/${sessionPackage.id}`);
  return { phone, sessionPackage };
}

test('lists the session that used a credit', async () => {
  await openPackage();

  expect(await screen.findByRole('button', { name: /^Tue, Jan 5.*Completed$/ })).toBeOnTheScreen();
});

test('shares a statement with the credit used and the balance', async () => {
  const { phone } = await openPackage();

  await pressButton('Share statement');

  expect(phone.adapters.device.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/Tue, Jan 5.*Balance due: \$550/s),
  );
});

test('cancelling first names what is lost and what stays due', async () => {
  await openPackage();

  await pressButton('Package actions');
  await pressButton('Cancel package');

  expect(
    await screen.findByText(/^9 unused credits will be lost. 1 booked session .* \$55 stays due/),
  ).toBeOnTheScreen();
});

test('a confirmed cancellation is stored', async () => {
  const { phone, sessionPackage } = await openPackage();
  await pressButton('Package actions');
  await pressButton('Cancel package');
  await screen.findByText('Cancel this package?');

  await pressButton('Cancel package');

  await waitFor(async () =>
    expect(await fetchRow(phone.client, 'packages', sessionPackage.id)).toMatchObject({ cancelled: true }),
  );
});
