import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createSession, createStudent } from '../../../../server/test/factories';
import { setUpApp } from '../../../test/set-up-app';
import { pickDateOrTime, pressButton, pressControl, runUserAction } from '../../../test/user-actions';

const app = setUpApp();

function findTitle(text) {
  return screen.findByRole('button', { name: `Go to date, ${text}` });
}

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
