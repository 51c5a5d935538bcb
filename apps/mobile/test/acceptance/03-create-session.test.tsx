import { screen } from '@testing-library/react-native';
import { createStudent, fetchRows } from '../../../server/test/factories';
import { waitUntil } from '../../../server/test/wait-until';
import { setUpApp } from '../set-up-app';
import { pickDateOrTime, pressButton, pressControl } from '../user-actions';

const app = setUpApp();

test('acceptance 3: a session created for today appears in the day view and in the week column', async () => {
  const phone = await app.createPhone();
  await createStudent(phone.client);
  await phone.launchApp();
  await screen.findByText('No sessions scheduled');

  await pressButton('New session');
  await pressButton(/Mia Torres/);
  await pickDateOrTime('Start', '10:00');
  await pressControl('radio', '60 minutes');
  await pressButton('Save session');

  expect(
    await screen.findByRole('button', { name: 'Mia Torres, 10:00 AM, Private lesson, Scheduled' }),
  ).toBeOnTheScreen();
  await pressControl('tab', 'Week');
  expect(
    await screen.findByRole('button', { name: 'Mia Torres, Tuesday, January 12, 10:00 AM, Scheduled' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Tuesday, January 12, 1 session' })).toBeOnTheScreen();
  const storedSession = await waitUntil(async () => (await fetchRows(phone.client, 'sessions'))[0]);
  expect(storedSession).toMatchObject({ startsAt: '2027-01-12T10:00:00.000Z', durationMin: 60 });
});
