import { screen, waitFor } from '@testing-library/react-native';
import { createSession, createStudent } from '../../../../server/test/factories';
import { createSeries, fetchSessionValues } from '../../../../server/test/series-factories';
import { setUpApp } from '../../../test/set-up-app';
import { pickDateOrTime, pressButton, pressControl } from '../../../test/user-actions';

const app = setUpApp();

/** Opens the second session of a series of three. */
async function openSecondSession() {
  const phone = await app.createPhone();
  const { occurrences } = await createSeries(phone.client);
  await phone.launchApp(`/sessions/${occurrences[1].id}`);
  return phone;
}

async function saveNewStart(time, scopeLabel) {
  await pressButton('Edit session');
  await pickDateOrTime('Start', time);
  await pressButton('Save session');
  await pressButton(new RegExp(scopeLabel));
}

async function cancelFollowingSessions() {
  await pressButton('Cancel session');
  await pressControl('tab', 'This and following');
  await pressControl('radio', 'Holiday');
  await pressButton('Cancel 2 sessions');
}

test.each([
  ['This session', ['2027-01-12T10:00:00.000Z', '2027-01-19T15:00:00.000Z', '2027-01-26T10:00:00.000Z']],
  ['This and following', ['2027-01-12T10:00:00.000Z', '2027-01-19T15:00:00.000Z', '2027-01-26T15:00:00.000Z']],
])('a new time for "%s" gives %j', async (scopeLabel, expectedStarts) => {
  const phone = await openSecondSession();

  await saveNewStart('15:00', scopeLabel);

  await waitFor(async () => expect(await fetchSessionValues(phone.client, 'startsAt')).toEqual(expectedStarts));
});

test('correcting a rejected edit of the following sessions applies to them again', async () => {
  const phone = await openSecondSession();
  await phone.setConnected(false);
  await saveNewStart('15:00', 'This and following');
  await createSession(phone.client, { startsAt: '2027-01-26T15:00:00Z' });
  await phone.setConnected(true);
  await pressButton(/1 change didn't sync/);

  await pressButton('Edit');
  await pickDateOrTime('Start', '16:00');
  await pressButton('Save session');

  await waitFor(async () =>
    expect(await fetchSessionValues(phone.client, 'startsAt')).toEqual([
      '2027-01-12T10:00:00.000Z',
      '2027-01-19T16:00:00.000Z',
      '2027-01-26T15:00:00.000Z',
      '2027-01-26T16:00:00.000Z',
    ]),
  );
});

test('cancelling this and following keeps the first session', async () => {
  const phone = await openSecondSession();

  await cancelFollowingSessions();

  await waitFor(async () =>
    expect(await fetchSessionValues(phone.client, 'status')).toEqual(['scheduled', 'cancelled', 'cancelled']),
  );
});

test('cancelling this and following keeps a session that was reassigned to another student', async () => {
  const phone = await app.createPhone();
  const { occurrences } = await createSeries(phone.client);
  const otherStudent = await createStudent(phone.client, { name: 'Noah Kim' });
  await phone.client.patch(`/v1/sessions/${occurrences[1].id}`, { studentId: otherStudent.id });
  await phone.launchApp(`/sessions/${occurrences[0].id}`);

  await cancelFollowingSessions();

  await waitFor(async () =>
    expect(await fetchSessionValues(phone.client, 'status')).toEqual(['cancelled', 'scheduled', 'cancelled']),
  );
});

test('Undo restores the cancelled sessions', async () => {
  await openSecondSession();
  await cancelFollowingSessions();

  await pressButton('Undo');

  expect(await screen.findByText('Every Tuesday until Jan 26')).toBeOnTheScreen();
});

test('Extend continues the same series after its last session', async () => {
  await openSecondSession();
  await pressButton(/Extend/);

  await pressButton('Save 12 sessions');

  await pressButton(/^Mia Torres, 10:00/);
  expect(await screen.findByText('Every Tuesday until Apr 20')).toBeOnTheScreen();
});
