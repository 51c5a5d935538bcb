import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { createSession, fetchRows } from '../../../../server/test/factories';
import { createRecord } from '../../../../server/test/record-factories';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pressButton, setSwitch } from '../../../test/user-actions';
import { countRecordDrafts } from './record-drafts';

const app = setUpApp();

async function launchRecordEditor() {
  const phone = await app.createPhone();
  const session = await createSession(phone.client);
  await phone.launchApp(`/records/new?sessionId=${session.id}`);
  await fillField('Summary', 'Good energy.');
  return { phone, session };
}

async function launchSessionWithRecord(recordFields) {
  const phone = await app.createPhone();
  const record = await createRecord(phone.client, recordFields);
  await phone.launchApp(`/sessions/${record.sessionId}`);
  return { phone, record };
}

function countDrafts(phone) {
  return countRecordDrafts(phone.adapters.storage, phone.account.professionalId);
}

async function requestSummaryDraft(notes) {
  await pressButton('Draft with assistant');
  await fillField('What happened?', notes);
  await pressButton('Write draft');
}

describe('the record editor', () => {
  test('saves offline and syncs after reconnecting', async () => {
    const { phone } = await launchRecordEditor();
    await phone.setConnected(false);
    await fillField('Goals worked on', 'Backhand');
    await fillField('Homework or next steps', 'Shadow swings');
    await setSwitch('Private', true);

    await pressButton('Save record');
    await phone.setConnected(true);

    await waitFor(async () =>
      expect(await fetchRows(phone.client, 'sessionRecords')).toMatchObject([
        { summary: 'Good energy.', goals: 'Backhand', nextSteps: 'Shadow swings', private: true },
      ]),
    );
  });

  test('requires a summary', async () => {
    await launchRecordEditor();
    await fillField('Summary', ' ');

    await pressButton('Save record');

    expect(await screen.findByText('Write a short summary')).toBeOnTheScreen();
  });

  test('keeps the content after a failed save', async () => {
    const { phone } = await launchRecordEditor();
    phone.adapters.storage.shouldFailWrite = () => true;

    await pressButton('Save record');

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByLabelText('Summary')).toHaveDisplayValue('Good energy.');
  });

  test("adds the assistant's draft after the typed summary", async () => {
    await launchRecordEditor();

    await requestSummaryDraft('backhand');

    await waitFor(() =>
      expect(screen.getByLabelText('Summary')).toHaveDisplayValue(
        'Good energy. Draft summary for Mia: worked on backhand',
      ),
    );
  });

  test('keeps the notes when the assistant is unavailable', async () => {
    await launchRecordEditor();
    await app.server.call('callAdapter', 'assistantProvider', 'enqueueFailure');

    await requestSummaryDraft('backhand');

    await screen.findByText('Assistant unavailable');
    expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('backhand');
  });

  test('says when the record does not exist', async () => {
    const phone = await app.createPhone();

    await phone.launchApp(`/records/${randomUUID()}/edit`);

    expect(await screen.findByText('Record not found')).toBeOnTheScreen();
  });
});

describe('a rejected edit', () => {
  /** Changes the summary offline at 08:00, while another device changes it and the next steps at 08:05. */
  async function openRejectedEdit() {
    const { phone, record } = await launchSessionWithRecord();
    await pressButton('Edit record');
    await fillField('Summary', 'From this phone');
    await phone.setConnected(false);
    await pressButton('Save record');
    await app.server.call('setNow', '2027-01-12T08:05:00Z');
    await phone.client.patch(`/v1/session-records/${record.id}`, { summary: 'From the tablet', nextSteps: 'Serves' });
    await phone.setConnected(true);
    await pressButton("1 change didn't sync");
    await pressButton('Edit');
    return phone;
  }

  test('opens in the editor with its text', async () => {
    await openRejectedEdit();

    expect(await screen.findByLabelText('Summary')).toHaveDisplayValue('From this phone');
  });

  test("is saved without reverting the other device's other fields", async () => {
    const phone = await openRejectedEdit();

    await pressButton('Save record');

    await waitFor(async () =>
      expect(await fetchRows(phone.client, 'sessionRecords')).toMatchObject([
        { summary: 'From this phone', nextSteps: 'Serves' },
      ]),
    );
  });
});

describe('a draft', () => {
  test('survives the app being closed', async () => {
    const { phone, session } = await launchRecordEditor();

    await phone.restartApp(`/sessions/${session.id}`);
    await pressButton(/Unfinished record/);

    expect(await screen.findByLabelText('Summary')).toHaveDisplayValue('Good energy.');
  });

  test('is kept on request when the editor closes', async () => {
    const { phone } = await launchRecordEditor();

    await pressButton('Close');
    await pressButton('Keep draft');

    await screen.findByRole('tab', { name: 'Schedule' });
    expect(await countDrafts(phone)).toBe(1);
  });

  test('that was restored can be discarded', async () => {
    const { phone, session } = await launchRecordEditor();
    await phone.restartApp(`/records/new?sessionId=${session.id}`);
    await screen.findByText('Draft restored.');

    await pressButton('Close');
    await pressButton('Discard');

    await screen.findByRole('tab', { name: 'Schedule' });
    expect(await countDrafts(phone)).toBe(0);
  });

  test('is removed when the record is saved', async () => {
    const { phone } = await launchRecordEditor();

    await pressButton('Save record');

    await screen.findByRole('tab', { name: 'Schedule' });
    expect(await countDrafts(phone)).toBe(0);
  });

  test("does not revert another device's private flag", async () => {
    const { phone, record } = await launchSessionWithRecord();
    await pressButton('Edit record');
    await fillField('Summary', 'Corrected');
    await phone.client.patch(`/v1/session-records/${record.id}`, { private: true });
    await phone.restartApp(`/sessions/${record.sessionId}`);
    await screen.findByText('Private');

    await pressButton(/Unsaved changes/);
    await pressButton('Save record');

    await waitFor(async () =>
      expect(await fetchRows(phone.client, 'sessionRecords')).toMatchObject([{ summary: 'Corrected', private: true }]),
    );
  });
});

describe('session detail', () => {
  test('shares a recap', async () => {
    const { phone } = await launchSessionWithRecord({ summary: 'Good energy.' });

    await pressButton('Share recap');

    expect(phone.adapters.device.shareText).toHaveBeenCalledWith(
      'Session recap for Mia Torres\nPrivate lesson on Tuesday, January 12\n\nGood energy.\n\nDana Whitfield',
    );
  });

  test('offers no recap of a private record', async () => {
    await launchSessionWithRecord({ private: true });

    await screen.findByText('Private');

    expect(screen.queryByRole('button', { name: 'Share recap' })).toBeNull();
  });

  test('deletes a record after confirmation', async () => {
    const { phone } = await launchSessionWithRecord();

    await pressButton('Delete record');
    await pressButton('Delete');

    await waitFor(async () => expect(await fetchRows(phone.client, 'sessionRecords')).toEqual([]));
  });

  test('shows the next steps of the latest earlier session that has a record', async () => {
    const phone = await app.createPhone();
    const { id, studentId } = await createSession(phone.client);
    const [oldestSession, recordedSession, , laterSession] = await Promise.all(
      ['01', '05', '08', '19'].map((day) =>
        createSession(phone.client, { studentId, startsAt: `2027-01-${day}T10:00:00Z` }),
      ),
    );
    await createRecord(phone.client, { sessionId: oldestSession.id, nextSteps: 'Serves' });
    await createRecord(phone.client, { sessionId: recordedSession.id, nextSteps: 'Shadow swings' });
    await createRecord(phone.client, { sessionId: laterSession.id, nextSteps: 'Volleys' });

    await phone.launchApp(`/sessions/${id}`);

    expect(await screen.findByRole('button', { name: /Next steps/ })).toHaveTextContent(/Next steps: Shadow swings/);
  });
});
