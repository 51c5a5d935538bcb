import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPackage, createSession, fetchRow } from '../../../../../server/test/factories';
import { setUpApp } from '../../../../test/set-up-app';
import { fillField, pressButton, pressControl, runUserAction, setSwitch } from '../../../../test/user-actions';

const app = setUpApp();

/** Opens the detail of a session that is linked to a 10-session package. */
async function openSession(sessionFields) {
  const phone = await app.createPhone();
  const sessionPackage = await createPackage(phone.client);
  const session = await createSession(phone.client, { sessionPackage, ...sessionFields });
  await phone.launchApp(`/sessions/${session.id}`);
  return { fetchSession: () => fetchRow(phone.client, 'sessions', session.id) };
}

async function cancelForWeather() {
  await pressButton('Cancel session');
  await pressControl('radio', 'Weather');
  await pressButton('Cancel this session');
}

test('cancelling requires a reason', async () => {
  await openSession();
  await pressButton('Cancel session');

  await pressButton('Cancel this session');

  expect(await screen.findByText('Choose or enter a reason')).toBeOnTheScreen();
});

test('closing the sheet asks before discarding a typed reason', async () => {
  await openSession();
  await pressButton('Cancel session');
  await fillField('Reason', 'Late notice');

  await runUserAction(() => fireEvent.press(screen.getByLabelText('Close sheet', { includeHiddenElements: true })));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('cancelling uses no credit by default', async () => {
  const { fetchSession } = await openSession();

  await cancelForWeather();

  await waitFor(async () => expect(await fetchSession()).toMatchObject({ cancelReason: 'Weather', creditUsed: false }));
});

test('a makeup starts with the duration of the cancelled session', async () => {
  await openSession({ durationMin: 45 });
  await cancelForWeather();

  await pressButton('Book a makeup');

  expect(await screen.findByRole('radio', { name: '45 minutes' })).toBeChecked();
});

test('cancelling can charge a credit', async () => {
  const { fetchSession } = await openSession();
  await pressButton('Cancel session');
  await fillField('Reason', 'Late notice');
  await setSwitch('Charge a credit', true);

  await pressButton('Cancel this session');

  await waitFor(async () => expect(await fetchSession()).toMatchObject({ status: 'cancelled', creditUsed: true }));
});

test('Undo does not ask again about an overlap that was already confirmed', async () => {
  const phone = await app.createPhone();
  const session = await createSession(phone.client);
  await createSession(phone.client, { confirmedOverlapIds: [session.id] });
  await phone.launchApp(`/sessions/${session.id}`);
  await cancelForWeather();

  await pressButton('Undo');

  expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
});

test('restoring into a time that was since booked shows the overlap prompt', async () => {
  const phone = await app.createPhone();
  const session = await createSession(phone.client);
  await phone.client.post(`/v1/sessions/${session.id}/cancel`, { reason: 'Rain' });
  await createSession(phone.client);
  await phone.launchApp(`/sessions/${session.id}`);

  await pressButton('Restore session');

  expect(await screen.findByText('This overlaps another session')).toBeOnTheScreen();
});
