import { screen, waitFor } from '@testing-library/react-native';
import { createSession, createStudent, fetchRows } from '../../../../server/test/factories';
import { createVideo } from '../../../../server/test/fixtures/video-fixtures';
import { createMessage } from '../../../../server/test/record-factories';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pressButton, pressControl } from '../../../test/user-actions';

const app = setUpApp();

test('saves the chosen kind, session and video', async () => {
  const phone = await app.createPhone();
  const session = await createSession(phone.client);
  const video = await createVideo(phone.client, { studentId: session.studentId });
  await phone.launchApp(`/messages/new?studentId=${session.studentId}`);

  await pressControl('radio', 'Plan');
  await fillField('Message', 'Serve and return');
  await pressButton('Session, None');
  await pressButton(/Private lesson/);
  await pressButton('Video, None');
  await pressButton(/0:30 long/);
  await pressButton('Save plan');

  await waitFor(async () =>
    expect(await fetchRows(phone.client, 'messages')).toMatchObject([
      { kind: 'plan', sessionId: session.id, videoId: video.id },
    ]),
  );
});

test('requires a body', async () => {
  const phone = await app.createPhone();
  await phone.launchApp(`/messages/new?studentId=${(await createStudent(phone.client)).id}`);

  await pressButton('Save note');

  expect(await screen.findByText('Write a message')).toBeOnTheScreen();
});

test('the session picker opens on the period of the linked session', async () => {
  const phone = await app.createPhone();
  const { studentId } = await createSession(phone.client, { startsAt: '2027-01-05T10:00:00.000Z' });
  const session = await createSession(phone.client, { studentId, startsAt: '2027-01-26T10:00:00.000Z' });
  await phone.launchApp(`/messages/new?studentId=${studentId}&sessionId=${session.id}`);

  await pressButton(/^Session,/);

  expect(await screen.findByRole('button', { name: /Private lesson/ })).toHaveTextContent(/Jan 26/);
});

test('a rejected edit opens in the editor with its text', async () => {
  const phone = await app.createPhone();
  const message = await createMessage(phone.client);
  await phone.launchApp(`/messages/${message.id}/edit`);
  await fillField('Message', 'From this phone');
  await phone.setConnected(false);
  await pressButton('Save note');
  await app.server.call('setNow', '2027-01-12T08:05:00Z');
  await phone.client.patch(`/v1/messages/${message.id}`, { body: 'From the tablet' });
  await phone.setConnected(true);
  await pressButton("1 change didn't sync");

  await pressButton('Edit');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('From this phone');
});

test('a message that was rejected because its video is deleted is saved without the link', async () => {
  const phone = await app.createPhone();
  const video = await createVideo(phone.client);
  await phone.launchApp(`/messages/new?studentId=${video.studentId}&videoId=${video.id}`);
  await fillField('Message', 'Watch the toss');
  await phone.setConnected(false);
  await pressButton('Save note');
  await phone.client.delete(`/v1/videos/${video.id}`);
  await phone.setConnected(true);
  await pressButton("1 change didn't sync");
  await pressButton('Edit');
  await screen.findByRole('button', { name: 'Video, None' });

  await pressButton('Save note');

  await waitFor(async () =>
    expect(await fetchRows(phone.client, 'messages')).toMatchObject([{ body: 'Watch the toss', videoId: null }]),
  );
});
