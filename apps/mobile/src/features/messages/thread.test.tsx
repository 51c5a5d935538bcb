import { screen, waitFor } from '@testing-library/react-native';
import { createSession, createStudent, fetchRows } from '../../../../server/test/factories';
import { createReadyVideo } from '../../../../server/test/fixtures/video-fixtures';
import { createMessage } from '../../../../server/test/record-factories';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pressButton, pressControl } from '../../../test/user-actions';

const app = setUpApp();

function launchThread(phone, { studentId }) {
  return phone.launchApp(`/students/${studentId}?tab=thread`);
}

async function chooseMessageAction(actionLabel) {
  const phone = await app.createPhone();
  await launchThread(phone, await createMessage(phone.client, { body: 'Lighter racket' }));
  await pressButton('Note options');
  await pressButton(actionLabel);
  return phone;
}

test('a message added offline appears in the thread as waiting to sync', async () => {
  const phone = await app.createPhone();
  await launchThread(phone, { studentId: (await createStudent(phone.client)).id });
  await screen.findByText('Nothing in the thread yet');
  await phone.setConnected(false);

  await pressButton('Add to thread');
  await fillField('Message', 'Lighter racket');
  await pressButton('Save note');

  await screen.findByText('Lighter racket');
  expect(screen.getByLabelText('Waiting to sync')).toBeOnTheScreen();
});

test('the filter lists one kind', async () => {
  const phone = await app.createPhone();
  const { studentId } = await createMessage(phone.client, { kind: 'note', body: 'Body of the note' });
  await createMessage(phone.client, { studentId, kind: 'plan', body: 'Body of the plan' });
  await launchThread(phone, { studentId });

  await pressControl('radio', 'Plans');

  expect(await screen.findByText(/^Body of/)).toHaveTextContent('Body of the plan');
});

test('a link opens its session, which shows the message', async () => {
  const phone = await app.createPhone();
  const session = await createSession(phone.client);
  await createMessage(phone.client, { studentId: session.studentId, sessionId: session.id, body: 'Bring cones' });
  await launchThread(phone, session);

  await pressButton('Session · Jan 12');

  await screen.findByRole('button', { name: 'Mark completed' });
  expect(screen.getByText('Bring cones')).toBeOnTheScreen();
});

test('a link opens its video', async () => {
  const phone = await app.createPhone();
  const video = await createReadyVideo(phone.client);
  await launchThread(phone, await createMessage(phone.client, { studentId: video.studentId, videoId: video.id }));

  await pressButton('Video · Jan 12');

  expect(await screen.findByRole('button', { name: 'Add note at current time' })).toBeOnTheScreen();
});

test("a session that moved to another student does not show the first student's message", async () => {
  const phone = await app.createPhone();
  const session = await createSession(phone.client);
  await createMessage(phone.client, { studentId: session.studentId, sessionId: session.id, body: 'Bring cones' });
  await phone.client.patch(`/v1/sessions/${session.id}`, { studentId: (await createStudent(phone.client)).id });

  await phone.launchApp(`/sessions/${session.id}`);

  await screen.findByRole('button', { name: 'Add to thread' });
  expect(screen.queryByText('Bring cones')).not.toBeOnTheScreen();
});

test('a message is shared with a heading and a signature', async () => {
  const phone = await chooseMessageAction('Share');

  expect(phone.adapters.device.shareText).toHaveBeenCalledWith(
    'A note about Mia Torres:\n\nLighter racket\n\nDana Whitfield',
  );
});

test('a message is edited', async () => {
  const phone = await chooseMessageAction('Edit');

  await fillField('Message', 'Heavier racket');
  await pressButton('Save note');

  await waitFor(async () =>
    expect(await fetchRows(phone.client, 'messages')).toMatchObject([{ body: 'Heavier racket' }]),
  );
});

test('a message is deleted after confirmation', async () => {
  const phone = await chooseMessageAction('Delete');

  await pressButton('Delete note');

  await waitFor(async () => expect(await fetchRows(phone.client, 'messages')).toEqual([]));
});
