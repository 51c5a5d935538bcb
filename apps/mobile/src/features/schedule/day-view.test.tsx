import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { RefreshControl } from 'react-native';
import { createSlot } from '../../../../server/test/availability-factories';
import { createCompletedSession, createSession, createStudent, fetchRows } from '../../../../server/test/factories';
import { createRecord } from '../../../../server/test/record-factories';
import { setUpApp } from '../../../test/set-up-app';
import { pickDateOrTime, pressButton, pressControl, runUserAction } from '../../../test/user-actions';

const app = setUpApp();

function findTitle(text) {
  return screen.findByRole('button', { name: `Go to date, ${text}` });
}

describe('sessions', () => {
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

    await findTitle('Today, Monday, Jul 5');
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

describe('navigation', () => {
  test.each([
    ['Sunday, January 17, 0 sessions', 'Sunday, Jan 17'],
    ['Today', 'Today, Tuesday, Jan 12'],
  ])('from Thursday, "%s" shows "%s"', async (buttonName, expectedTitle) => {
    const phone = await app.createPhone();
    await phone.launchApp('/?date=2027-01-14');

    await pressButton(buttonName);

    expect(await findTitle(expectedTitle)).toBeOnTheScreen();
  });

  test.each([
    ['next', 'Tomorrow, Wednesday, Jan 13'],
    ['previous', 'Yesterday, Monday, Jan 11'],
  ])('the screen reader action "%s" shows "%s"', async (actionName, expectedTitle) => {
    const phone = await app.createPhone();
    await phone.launchApp();
    const title = await findTitle('Today, Tuesday, Jan 12');

    await runUserAction(() => fireEvent(title, 'accessibilityAction', { nativeEvent: { actionName } }));

    expect(await findTitle(expectedTitle)).toBeOnTheScreen();
  });

  test('the date picker jumps to a day years away', async () => {
    const phone = await app.createPhone();
    await createSession(phone.client, { startsAt: '2031-06-03T10:00:00.000Z' });
    await phone.launchApp();

    await pickDateOrTime('Go to date', '2031-06-03');

    expect(await screen.findByRole('button', { name: /^Mia Torres/ })).toBeOnTheScreen();
  });

  test('a second link to the same date shows it again', async () => {
    const phone = await app.createPhone();
    await phone.launchApp('/?date=2027-01-14');
    await pressButton('Today');

    await runUserAction(() => router.navigate('/?date=2027-01-14'));

    expect(await findTitle('Thursday, Jan 14')).toBeOnTheScreen();
  });

  test('returning from another tab keeps the selected date, not the linked one', async () => {
    const phone = await app.createPhone();
    await phone.launchApp('/?date=2027-01-14');
    await pressButton('Sunday, January 17, 0 sessions');
    await pressControl('tab', 'Students');

    await pressControl('tab', 'Schedule');

    expect(await findTitle('Sunday, Jan 17')).toBeOnTheScreen();
  });

  test('saving a session on another day shows that day', async () => {
    const phone = await app.createPhone();
    await createStudent(phone.client);
    await phone.launchApp();
    await pressButton('New session');
    await pressButton(/Mia Torres/);
    await pickDateOrTime('Date', '2027-02-04');

    await pressButton('Save session');

    expect(await findTitle('Thursday, Feb 4')).toBeOnTheScreen();
  });

  test('a link with an invalid date shows today', async () => {
    const phone = await app.createPhone();

    await phone.launchApp('/?date=2027-02-31');

    expect(await findTitle('Today, Tuesday, Jan 12')).toBeOnTheScreen();
  });

  test('pressing the selected Schedule tab returns to today', async () => {
    const phone = await app.createPhone();
    await phone.launchApp('/?date=2027-03-01');

    await pressControl('tab', 'Schedule');

    expect(await findTitle('Today, Tuesday, Jan 12')).toBeOnTheScreen();
  });

  test('a new session starts on the shown date', async () => {
    const phone = await app.createPhone();
    await createStudent(phone.client);
    await phone.launchApp('/?date=2027-01-21');

    await pressButton('New session');
    await pressButton(/Mia Torres/);

    expect(await screen.findByRole('button', { name: 'Date, Thu, Jan 21' })).toBeOnTheScreen();
  });
});
