import { screen, waitFor } from '@testing-library/react-native';
import { createSession, createStudent } from '../../../server/test/factories';
import { fetchSessionValues } from '../../../server/test/series-factories';
import { setUpApp } from '../set-up-app';
import { pickDateOrTime, pressButton } from '../user-actions';

const app = setUpApp();

test('acceptance 4: an overlapping session is saved only after the prompt is confirmed', async () => {
  const phone = await app.createPhone();
  await createSession(phone.client, { startsAt: '2027-01-12T10:00:00Z', durationMin: 60 });
  await createStudent(phone.client, { name: 'Noah Kim' });
  await phone.launchApp();
  await pressButton('New session');
  await pressButton(/Noah Kim/);
  await pickDateOrTime('Start', '10:30');

  await pressButton('Save session');
  expect(await screen.findByText('This overlaps another session')).toBeOnTheScreen();
  expect(screen.getByText('Mia Torres · Today, 10:00–11:00 AM')).toBeOnTheScreen();

  await pressButton('Go back');
  expect(phone.adapters.network.requests).not.toContain('POST /v1/sessions');

  await pressButton('Save session');
  await pressButton('Book anyway');
  expect(await screen.findByRole('button', { name: /^Noah Kim, 10:30/ })).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await fetchSessionValues(phone.client, 'startsAt')).toEqual([
      '2027-01-12T10:00:00.000Z',
      '2027-01-12T10:30:00.000Z',
    ]),
  );
});
