import { screen } from '@testing-library/react-native';
import { TURNS_PATH } from '../../../../server/test/assistant-requests';
import { createSession, createStudent } from '../../../../server/test/factories';
import { createRecord } from '../../../../server/test/record-factories';
import { allowRequests, refuseRequests } from '../../../test/refuse-requests';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pressButton, pressControl, setSwitch } from '../../../test/user-actions';

const app = setUpApp();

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
    allowRequests(phone);

    await pressButton('Send');

    await screen.findByText(/A record you made private didn't sync/);
    expect(phone.adapters.network.requests).not.toContain(`POST ${TURNS_PATH}`);
  });
});
