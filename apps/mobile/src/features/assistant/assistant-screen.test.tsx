import { screen, waitFor } from '@testing-library/react-native';
import { createSession, createStudent, fetchRows } from '../../../../server/test/factories';
import { createRecord } from '../../../../server/test/record-factories';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pressButton, pressControl, setSwitch } from '../../../test/user-actions';

const app = setUpApp();
const TURNS_PATH = '/v1/assistant/turns';
const TIME_PROMPT = 'Find an hour on Thursday afternoon';

function enqueueReply(replyText) {
  return app.server.call('callAdapter', 'assistantProvider', 'enqueueReply', replyText);
}

async function createAnswer(client, replyText, fields) {
  await enqueueReply(replyText);
  await client.post(TURNS_PATH, { content: 'Any ideas?', ...fields });
}

function createExchanges(client, exchangeCount) {
  return Promise.all(Array.from({ length: exchangeCount }, () => client.post(TURNS_PATH, { content: 'Hello' })));
}

/** Answers with 429, which the queue retries and which leaves the app online. */
function refuseRequests(phone, methodAndPath) {
  const headers = new Map([['X-Request-Id', 'test']]);
  const response = { status: 429, headers, json: async () => ({ error: { code: 'rate_limited' } }) };
  phone.adapters.network.interceptRequest = (sendRequest, { method, path }) =>
    `${method} ${path}` === methodAndPath ? response : sendRequest();
}

async function sendPrompt(prompt) {
  await fillField('Ask the assistant', prompt);
  await pressButton('Send');
}

async function launchWithFailedPrompt(prompt) {
  const phone = await app.createPhone();
  await phone.launchApp('/assistant');
  await app.server.call('callAdapter', 'assistantProvider', 'enqueueFailure');
  await sendPrompt(prompt);
  await screen.findByText('Assistant unavailable');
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
  await createExchanges(phone.client, 16);
  await phone.launchApp('/assistant');

  await pressButton('Show earlier');

  await waitFor(() => expect(screen.queryByText('Show earlier')).not.toBeOnTheScreen());
});

describe('a proposed session', () => {
  test('comes from a starter prompt', async () => {
    const phone = await app.createPhone();
    await phone.launchApp('/assistant');

    await pressButton('Find an hour tomorrow afternoon');

    expect(await screen.findByText('Wed, Jan 13 · 60 min · free times')).toBeOnTheScreen();
  });

  test('is booked at the chosen time after it is confirmed in the editor', async () => {
    const phone = await app.createPhone();
    const student = await createStudent(phone.client);
    await phone.launchApp(`/assistant?studentId=${student.id}`);
    await sendPrompt('Find 45 minutes on Thursday afternoon');

    await pressControl('radio', /^3:00\sPM/);
    await pressButton('Review and confirm');
    await pressButton('Save session');

    await waitFor(async () =>
      expect(await fetchRows(phone.client, 'sessions')).toMatchObject([
        { studentId: student.id, startsAt: '2027-01-14T15:00:00.000Z', durationMin: 45 },
      ]),
    );
  });

  test('stops offering times that were booked since', async () => {
    const phone = await app.createPhone();
    await phone.client.post(TURNS_PATH, { content: TIME_PROMPT });
    await createSession(phone.client, { startsAt: '2027-01-14T12:00:00Z', durationMin: 240 });
    phone.adapters.device.regionalSettings.uses24HourClock = true;

    await phone.launchApp('/assistant');

    expect(await screen.findByLabelText('Start time')).toHaveTextContent('16:0016:3017:00');
  });

  test('shows as booked once its student has a session at one of its times', async () => {
    const phone = await app.createPhone();
    const student = await createStudent(phone.client);
    await phone.client.post(TURNS_PATH, { content: TIME_PROMPT, contextStudentId: student.id });
    await createSession(phone.client, { studentId: student.id, startsAt: '2027-01-14T15:00:00Z' });

    await phone.launchApp('/assistant');

    expect(await screen.findByText('Booked')).toBeOnTheScreen();
  });
});

describe('a failed request', () => {
  test('is sent again with its prompt by Retry', async () => {
    await launchWithFailedPrompt(TIME_PROMPT);

    await pressButton('Retry');

    expect(await screen.findByText('Thu, Jan 14 · 60 min · free times')).toBeOnTheScreen();
  });

  test('returns its prompt to the composer for editing', async () => {
    await launchWithFailedPrompt('Any ideas?');

    await pressButton('Edit question');

    expect(screen.getByLabelText('Ask the assistant')).toHaveDisplayValue('Any ideas?');
  });

  test('over the limit says so', async () => {
    const phone = await app.createPhone();
    await phone.launchApp('/assistant');
    await screen.findByText('Draft notes, find free times');
    await createExchanges(phone.client, 30);

    await sendPrompt('Any ideas?');

    expect(await screen.findByText('Assistant limit reached, try later')).toBeOnTheScreen();
  });

  test('cannot start offline, and a banner says why', async () => {
    const phone = await app.createPhone();
    await phone.launchApp('/assistant');
    await fillField('Ask the assistant', 'Any ideas?');

    await phone.setConnected(false);

    await screen.findByText(/The assistant needs a signal/);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('the context', () => {
  test('is shown without private records', async () => {
    const phone = await app.createPhone();
    const { sessionId } = await createRecord(phone.client, { summary: 'Summary to share' });
    await createRecord(phone.client, { sessionId, summary: 'Summary to hide', private: true });
    await phone.launchApp(`/assistant?sessionId=${sessionId}`);

    await pressButton('Mia Torres · Jan 12, show what the assistant sees');

    expect(await screen.findByText(/^Summary to/)).toHaveTextContent('Summary to share');
  });

  test('offers a summary of the last session when the attached one has no record', async () => {
    const phone = await app.createPhone();

    await phone.launchApp(`/assistant?sessionId=${(await createSession(phone.client)).id}`);

    expect(await screen.findByRole('button', { name: 'Summarize the last session' })).toBeOnTheScreen();
  });

  test('is kept while another tab is open', async () => {
    const phone = await app.createPhone();
    await phone.launchApp(`/assistant?studentId=${(await createStudent(phone.client)).id}`);

    await pressControl('tab', 'Students');
    await pressControl('tab', 'Assistant');

    expect(await screen.findByRole('button', { name: 'Remove Mia Torres' })).toBeOnTheScreen();
  });

  test("is replaced by a link from another student's session", async () => {
    const phone = await app.createPhone();
    const session = await createSession(phone.client);
    const otherStudent = await createStudent(phone.client, { name: 'Noah Kim' });
    await phone.launchApp(`/assistant?studentId=${otherStudent.id}`);
    await phone.openPath(`/sessions/${session.id}`);

    await pressButton(/Ask the assistant/);

    expect(await screen.findByText('Mia Torres · Jan 12')).toBeOnTheScreen();
  });
});

describe('a record made private on the phone', () => {
  /** Leaves the edit in the queue, and opens the assistant on its session. */
  async function queuePrivacyEdit(phone, record) {
    refuseRequests(phone, `PATCH /v1/session-records/${record.id}`);
    await phone.launchApp(`/assistant?sessionId=${record.sessionId}`);
    await phone.openPath(`/records/${record.id}/edit`);
    await setSwitch('Private', true);
    await pressButton('Save record');
    await fillField('Ask the assistant', 'Summarize');
  }

  test('blocks a request while the edit is still queued', async () => {
    const phone = await app.createPhone();
    await queuePrivacyEdit(phone, await createRecord(phone.client));

    await pressButton('Send');

    await screen.findByText('Assistant unavailable');
    expect(phone.adapters.network.requests).not.toContain(`POST ${TURNS_PATH}`);
  });

  test('blocks a request when the edit loses a conflict', async () => {
    const phone = await app.createPhone();
    const record = await createRecord(phone.client);
    await queuePrivacyEdit(phone, record);
    await app.server.call('setNow', '2027-01-12T08:05:00Z');
    await phone.client.patch(`/v1/session-records/${record.id}`, { summary: 'Edited on another device' });
    phone.adapters.network.interceptRequest = (sendRequest) => sendRequest();

    await pressButton('Send');

    await screen.findByText(/A record you made private didn't sync/);
    expect(phone.adapters.network.requests).not.toContain(`POST ${TURNS_PATH}`);
  });
});
