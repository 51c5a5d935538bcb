import { fireEvent, screen } from '@testing-library/react-native';
import { createExceptionRange } from '../../../../server/test/availability-factories';
import { createSession, createStudent, postOrThrow } from '../../../../server/test/factories';
import { setUpApp } from '../../../test/set-up-app';
import { pressButton, pressControl, runUserAction } from '../../../test/user-actions';
import { HOUR_HEIGHT } from './week-grid-metrics';

const app = setUpApp();

async function openWeek(phone) {
  await phone.launchApp();
  await pressControl('tab', 'Week');
}

test('a session that crosses midnight has a block on both days', async () => {
  const phone = await app.createPhone();
  await createSession(phone.client, { startsAt: '2027-01-12T23:30:00.000Z' });

  await openWeek(phone);

  await screen.findByRole('button', { name: 'Mia Torres, Tuesday, January 12, 11:30 PM, Scheduled' });
  expect(
    screen.getByRole('button', { name: 'Mia Torres, Wednesday, January 13, until 12:30 AM, Scheduled' }),
  ).toBeOnTheScreen();
});

test('a cancelled session has no block', async () => {
  const phone = await app.createPhone();
  const session = await createSession(phone.client);
  await postOrThrow(phone.client, `/v1/sessions/${session.id}/cancel`, { reason: 'Rain' });

  await openWeek(phone);

  await screen.findByText('No sessions scheduled');
  expect(screen.queryByRole('button', { name: /^Mia Torres/ })).toBeNull();
});

test('the touch target of a 15-minute block extends only downward', async () => {
  const phone = await app.createPhone();
  await createSession(phone.client, { durationMin: 15 });

  await openWeek(phone);

  expect(await screen.findByRole('button', { name: /^Mia Torres/ })).toHaveProp('hitSlop', { bottom: 30 });
});

test('time off is labelled in its column', async () => {
  const phone = await app.createPhone();
  await createExceptionRange(phone.client, { startDate: '2027-01-15' });

  await openWeek(phone);

  expect(await screen.findByText('Time off')).toBeOnTheScreen();
});

test("the week starts on the device's first weekday", async () => {
  const phone = await app.createPhone();
  phone.adapters.device.regionalSettings.firstWeekday = 0;

  await openWeek(phone);

  expect(await screen.findByText('Jan 10–16')).toBeOnTheScreen();
});

test('the screen reader action "next" shows the following week', async () => {
  await openWeek(await app.createPhone());
  const title = await screen.findByRole('button', { name: /^Go to date/ });

  await runUserAction(() => fireEvent(title, 'accessibilityAction', { nativeEvent: { actionName: 'next' } }));

  expect(await screen.findByText('Jan 18–24')).toBeOnTheScreen();
});

test("a day's header opens that day", async () => {
  await openWeek(await app.createPhone());

  await pressButton('Friday, January 15, 0 sessions');

  expect(await screen.findByRole('button', { name: 'Go to date, Friday, Jan 15' })).toBeOnTheScreen();
});

test('tapping an empty time starts a booking at that half hour', async () => {
  const phone = await app.createPhone({ timezone: 'America/New_York' });
  await createStudent(phone.client);
  await openWeek(phone);
  const column = await screen.findByRole('button', { name: 'Book on Thursday, January 14' });

  await runUserAction(() => fireEvent(column, 'pressIn', { nativeEvent: { locationY: 14.7 * HOUR_HEIGHT } }));
  await runUserAction(() => fireEvent.press(column));
  await pressButton(/Mia Torres/);

  expect(await screen.findByRole('button', { name: 'Start, 2:30 PM' })).toBeOnTheScreen();
});
