import { screen, waitFor } from '@testing-library/react-native';
import { createPackage, createSession, createStudent, fetchRow, fetchRows } from '../../../../../server/test/factories';
import { fetchSessionValues } from '../../../../../server/test/series-factories';
import { setUpApp } from '../../../../test/set-up-app';
import { fillField, pickDateOrTime, pressButton, pressControl } from '../../../../test/user-actions';

const app = setUpApp();

async function enterLocation(location) {
  await pressButton(/^Location or link,/);
  await fillField('Location or link', location);
  await pressButton('Done');
}

test('refuses a duration above 4 hours', async () => {
  const phone = await app.createPhone();
  await phone.launchApp(`/sessions/${(await createSession(phone.client)).id}/edit`);
  await pressControl('radio', 'Other');
  await fillField('Minutes', '300');

  await pressButton('Done');

  expect(await screen.findByText('Choose a length between 15 minutes and 4 hours')).toBeOnTheScreen();
});

test('a session booked offline syncs after reconnecting', async () => {
  const phone = await app.createPhone();
  const { id: packageId, studentId } = await createPackage(phone.client);
  await phone.launchApp(`/sessions/new?studentId=${studentId}`);
  await phone.setConnected(false);
  await enterLocation(' Court 2 ');
  await pressButton('Save session');
  await screen.findByRole('button', { name: /^Mia Torres, 8:00/ });

  await phone.setConnected(true);

  await waitFor(async () =>
    expect(await fetchRows(phone.client, 'sessions')).toMatchObject([{ packageId, location: 'Court 2' }]),
  );
});

test('an unchanged start in the second pass of a repeated DST hour does not move', async () => {
  const phone = await app.createPhone({ timezone: 'Europe/London' });
  const { id } = await createSession(phone.client, { startsAt: '2027-10-31T01:30:00Z' });
  await phone.launchApp(`/sessions/${id}/edit`);
  await pickDateOrTime('Start', '01:30');
  await enterLocation('Gym');

  await pressButton('Save session');

  await waitFor(async () =>
    expect(await fetchRow(phone.client, 'sessions', id)).toMatchObject({
      location: 'Gym',
      startsAt: '2027-10-31T01:30:00.000Z',
    }),
  );
});

test('an edit keeps a field that another device changed while the form was open', async () => {
  const phone = await app.createPhone();
  const { id } = await createSession(phone.client);
  await phone.launchApp(`/sessions/${id}/edit`);
  await pressControl('radio', '90 minutes');
  await phone.client.patch(`/v1/sessions/${id}`, { location: 'Gym' });

  await pressButton('Save session');

  await waitFor(async () =>
    expect(await fetchRow(phone.client, 'sessions', id)).toMatchObject({ durationMin: 90, location: 'Gym' }),
  );
});

test('a rejected booking reopens with its content and can be moved', async () => {
  const phone = await app.createPhone();
  const student = await createStudent(phone.client);
  await phone.launchApp(`/sessions/new?studentId=${student.id}&startsAt=2027-01-12T10:00:00Z&durationMin=45`);
  await phone.setConnected(false);
  await pressButton('Save session');
  await createSession(phone.client);
  await phone.setConnected(true);
  await pressButton(/1 change didn't sync/);

  await pressButton('Edit');
  await pickDateOrTime('Start', '15:00');
  await pressButton('Save session');

  await waitFor(async () => expect(await fetchSessionValues(phone.client, 'durationMin')).toEqual([60, 45]));
  expect(screen.queryByText(/didn't sync/)).not.toBeOnTheScreen();
});
