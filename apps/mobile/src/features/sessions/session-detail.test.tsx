import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPackage, createSession, fetchRow } from '../../../../server/test/factories';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pressButton, pressControl, runUserAction, setSwitch } from '../../../test/user-actions';

const app = setUpApp();

/** Opens the detail of a session that is linked to a 10-session package. */
async function openSession({ initialUsedSessions = 0, ...sessionFields } = {}) {
  const phone = await app.createPhone();
  const sessionPackage = await createPackage(phone.client, { initialUsedSessions });
  const session = await createSession(phone.client, { sessionPackage, ...sessionFields });
  await phone.launchApp(`/sessions/${session.id}`);
  return { phone, session, fetchSession: () => fetchRow(phone.client, 'sessions', session.id) };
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

describe('completion', () => {
  test('plays a haptic', async () => {
    const { phone } = await openSession();

    await pressButton('Mark completed');

    await screen.findByText('1 credit used from Winter 10-pack');
    expect(phone.adapters.device.playSuccessHaptic).toHaveBeenCalledTimes(1);
  });

  test('Undo returns the credit', async () => {
    await openSession();
    await pressButton('Mark completed');

    await pressButton('Undo');

    expect(await screen.findByText('0/10 used')).toBeOnTheScreen();
  });

  test('a session on a later day stays scheduled when the question is declined', async () => {
    await openSession({ startsAt: '2027-01-13T10:00:00Z' });
    await pressButton('Mark completed');

    await pressButton('Not yet');

    expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
  });

  test('without a usable credit, the session can take one from another package', async () => {
    const { phone, session } = await openSession({ initialUsedSessions: 10 });
    await createPackage(phone.client, { studentId: session.studentId, name: 'Spring 10-pack' });
    await pressButton('Mark completed');
    await screen.findByText('No credit used: Winter 10-pack has none left');

    await pressButton(/Use Spring 10-pack/);

    expect(await screen.findByText('1 credit used from Spring 10-pack')).toBeOnTheScreen();
  });

  test('without a usable credit, renewing the package charges the session to the renewal', async () => {
    await openSession({ initialUsedSessions: 10 });
    await pressButton('Mark completed');

    await pressButton(/^Renew package/);
    await pressButton('Save package');

    expect(await screen.findByText('1 credit used from Winter 10-pack')).toBeOnTheScreen();
  });

  test('offers to renew a package with one credit left', async () => {
    await openSession({ initialUsedSessions: 8 });

    await pressButton('Mark completed');

    expect(await screen.findByRole('button', { name: /^Renew package/ })).toBeOnTheScreen();
  });

  test('the payment for a renewal can be recorded from the sheet', async () => {
    await openSession({ initialUsedSessions: 8 });
    await pressButton('Mark completed');
    await pressButton(/^Renew package/);
    await fillField('Price', '600');
    await pressButton('Save package');

    await pressButton('Next package, $600 due');
    await pressButton('Save payment');

    expect(await screen.findByText('$600 payment recorded')).toBeOnTheScreen();
  });

  test('Book next opens the editor one week later', async () => {
    await openSession();
    await pressButton('Mark completed');

    await pressButton(/^Book next/);

    expect(await screen.findByRole('button', { name: 'Date, Tue, Jan 19' })).toBeOnTheScreen();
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

describe('cancellation', () => {
  async function cancelForWeather() {
    await pressButton('Cancel session');
    await pressControl('radio', 'Weather');
    await pressButton('Cancel this session');
  }

  test('requires a reason', async () => {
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

  test('uses no credit by default', async () => {
    const { fetchSession } = await openSession();

    await cancelForWeather();

    await waitFor(async () =>
      expect(await fetchSession()).toMatchObject({ cancelReason: 'Weather', creditUsed: false }),
    );
  });

  test('a makeup starts with the duration of the cancelled session', async () => {
    await openSession({ durationMin: 45 });
    await cancelForWeather();

    await pressButton('Book a makeup');

    expect(await screen.findByRole('radio', { name: '45 minutes' })).toBeChecked();
  });

  test('can charge a credit', async () => {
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
});
