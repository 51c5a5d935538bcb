import { screen, waitFor } from '@testing-library/react-native';
import { askAssistant, askConcurrently, TURNS_PATH } from '../../../../server/test/assistant-requests';
import { createStudent, fetchRows } from '../../../../server/test/factories';
import { sendPrompt } from '../../../test/assistant-actions';
import { refuseRequests } from '../../../test/refuse-requests';
import { setUpApp } from '../../../test/set-up-app';
import { pressButton } from '../../../test/user-actions';

const app = setUpApp();

function enqueueReply(replyText) {
  return app.server.call('callAdapter', 'assistantProvider', 'enqueueReply', replyText);
}

async function createAnswer(client, replyText, fields) {
  await enqueueReply(replyText);
  await askAssistant(client, fields);
}

describe('an answer', () => {
  test('is copied to the clipboard', async () => {
    const phone = await app.createPhone();
    await createAnswer(phone.client, 'Try target games.');
    await phone.launchApp('/assistant');

    await pressButton('Copy');

    expect(phone.adapters.device.copyText).toHaveBeenCalledWith('Try target games.');
  });

  test('without context asks for the student before it is saved as a note', async () => {
    const phone = await app.createPhone();
    const student = await createStudent(phone.client);
    await createAnswer(phone.client, 'Try target games.');
    await phone.launchApp('/assistant');

    await pressButton('Save as note');
    await pressButton(/Mia Torres/);

    await waitFor(async () =>
      expect(await fetchRows(phone.client, 'messages')).toMatchObject([{ studentId: student.id }]),
    );
  });

  test('opens the session editor for its student', async () => {
    const phone = await app.createPhone();
    await createAnswer(phone.client, 'Try target games.', { contextStudentId: (await createStudent(phone.client)).id });
    await phone.launchApp('/assistant');

    await pressButton('Book');

    await screen.findByRole('button', { name: 'Save session' });
    expect(screen.getByRole('button', { name: /Mia Torres/ })).toBeOnTheScreen();
  });

  test('is shown when the history cannot be loaded', async () => {
    const phone = await app.createPhone();
    refuseRequests(phone, `GET ${TURNS_PATH}`);
    await phone.launchApp('/assistant');
    await enqueueReply('Try target games.');

    await sendPrompt('Any ideas?');

    expect(await screen.findByText('Try target games.')).toBeOnTheScreen();
  });

  test('is gone after the history is cleared', async () => {
    const phone = await app.createPhone();
    await createAnswer(phone.client, 'Try target games.');
    await phone.launchApp('/assistant');

    await pressButton('Clear chat');
    await pressButton('Clear history');

    expect(await screen.findByText('Draft notes, find free times')).toBeOnTheScreen();
  });
});

test('Show earlier requests the next page of the history', async () => {
  const phone = await app.createPhone();
  await askConcurrently(phone.client, 16);
  await phone.launchApp('/assistant');

  await pressButton('Show earlier');

  await waitFor(() => expect(screen.queryByText('Show earlier')).not.toBeOnTheScreen());
});
