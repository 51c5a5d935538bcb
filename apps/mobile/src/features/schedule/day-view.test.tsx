import { screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createSlot } from '../../../../server/test/availability-factories';
import { createCompletedSession, createSession, fetchRows } from '../../../../server/test/factories';
import { createRecord } from '../../../../server/test/record-factories';
import { setUpApp } from '../../../test/set-up-app';
import { pressButton, pressControl, runUserAction } from '../../../test/user-actions';

const app = setUpApp();

test('a card names the student, time, type, location and status', async () => {
  const phone = await app.createPhone();
  await createSession(phone.client, { location: 'https://meet.example.com/mia' });

  await phone.launchApp();

  expect(
    await screen.findByRole('button', { name: 'Mia Torres, 10:00 AM, Private lesson, Online, Scheduled' }),
  ).toBeOnTheScreen();
});

test('the next session shows the time until it starts', async () => {
  const phone = await app.createPhone();
  await createSession(phone.client, { startsAt: '2027-01-12T08:20:00.000Z' });

  await phone.launchApp();

  expect(await screen.findByText('in 20 min')).toBeOnTheScreen();
});

test("the next session shows the previous record's next steps", async () => {
  const phone = await app.createPhone();
  const { id: sessionId, studentId } = await createCompletedSession(phone.client, {
    startsAt: '2027-01-05T10:00:00.000Z',
  });
  await createRecord(phone.client, { sessionId, nextSteps: 'Shadow swings' });
  await createSession(phone.client, { studentId });

  await phone.launchApp();

  expect(await screen.findByText('From last time: Shadow swings')).toBeOnTheScreen();
});

test('a session in progress is completed with one tap', async () => {
  const phone = await app.createPhone();
  await createSession(phone.client, { startsAt: '2027-01-12T07:30:00.000Z' });
  await phone.launchApp();

  await pressButton('Mark completed: Mia Torres');

  expect(await screen.findByText('Session completed')).toBeOnTheScreen();
});

test('cancelling the rest of the day leaves an unmarked session that has ended', async () => {
  const phone = await app.createPhone();
  await createSession(phone.client, { startsAt: '2027-01-12T06:00:00.000Z' });
  await createSession(phone.client, { startsAt: '2027-01-12T10:00:00.000Z' });
  await phone.launchApp();

  await pressButton('Cancel rest of day');
  await pressControl('radio', 'Weather');
  await pressButton('Cancel 1 session');

  await waitFor(async () => {
    const sessions = await fetchRows(phone.client, 'sessions');
    expect(sessions.filter(({ status }) => status === 'cancelled')).toMatchObject([
      { startsAt: '2027-01-12T10:00:00.000Z' },
    ]);
  });
});

test('cancelling the day gives its scheduled sessions one reason and leaves the others', async () => {
  const phone = await app.createPhone();
  await createCompletedSession(phone.client, { startsAt: '2027-01-12T06:00:00.000Z' });
  await createSession(phone.client, { startsAt: '2027-01-12T10:00:00.000Z' });
  await createSession(phone.client, { startsAt: '2027-01-12T15:00:00.000Z' });
  await createSession(phone.client, { startsAt: '2027-01-13T10:00:00.000Z' });
  await phone.launchApp();

  await pressButton('Cancel this day');
  await pressControl('radio', 'Weather');
  await pressButton('Cancel 2 sessions');

  await waitFor(async () => {
    const cancelledSessions = (await fetchRows(phone.client, 'sessions')).filter(
      ({ cancelReason }) => cancelReason === 'Weather',
    );
    expect(cancelledSessions.map(({ startsAt }) => startsAt).sort()).toEqual([
      '2027-01-12T10:00:00.000Z',
      '2027-01-12T15:00:00.000Z',
    ]);
  });
});

test('an empty day names the next session', async () => {
  const phone = await app.createPhone();
  await createSlot(phone.client);
  await createSession(phone.client, { startsAt: '2027-01-18T09:00:00.000Z' });

  await phone.launchApp();

  expect(await screen.findByText('Your next one is Monday at 9:00 AM with Mia Torres.')).toBeOnTheScreen();
});

test('pulling to refresh loads a session that no socket announced', async () => {
  const phone = await app.createPhone();
  phone.adapters.network.createWebSocket = () => ({ close: jest.fn() });
  await phone.launchApp();
  await screen.findByText('No sessions scheduled');
  await createSession(phone.client);

  await runUserAction(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByRole('button', { name: /^Mia Torres/ })).toBeOnTheScreen();
});

test('an empty day offers to book a session on that day', async () => {
  const phone = await app.createPhone();
  await createSlot(phone.client);
  await createSession(phone.client);
  await phone.launchApp('/?date=2027-01-21');

  await pressButton('Book a session');
  await pressButton(/Mia Torres/);

  expect(await screen.findByRole('button', { name: 'Date, Thu, Jan 21' })).toBeOnTheScreen();
});

describe('with the profile in Europe/Rome and the device in Asia/Dubai', () => {
  async function launchAtHalfPastMidnight() {
    const phone = await app.createPhone({ timezone: 'Europe/Rome' });
    phone.adapters.device.regionalSettings.timeZone = 'Asia/Dubai';
    await createSession(phone.client, { startsAt: '2027-07-04T22:30:00.000Z' });
    phone.adapters.clock.setNow('2027-07-04T22:30:00.000Z');
    await phone.launchApp();
  }

  test('4 July 22:30Z is shown on 5 July at 00:30', async () => {
    await launchAtHalfPastMidnight();

    await screen.findByRole('button', { name: 'Go to date, Today, Monday, Jul 5' });
    expect(screen.getByRole('button', { name: /^Mia Torres, 12:30 AM/ })).toBeOnTheScreen();
  });

  test('the date picker opens on 5 July', async () => {
    await launchAtHalfPastMidnight();

    await pressButton(/^Go to date/);

    expect(await screen.findByLabelText('Choose date')).toHaveDisplayValue('2027-07-05');
  });

  test("the schedule names the profile's zone", async () => {
    await launchAtHalfPastMidnight();

    expect(await screen.findByText('Shown in Rome time')).toBeOnTheScreen();
  });
});
