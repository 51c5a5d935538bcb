import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { fetchRows } from '../../../../server/test/factories';
import { launchRecordEditor, launchSessionWithRecord } from '../../../test/record-actions';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pressButton, setSwitch } from '../../../test/user-actions';

const app = setUpApp();

async function requestSummaryDraft(notes) {
  await pressButton('Draft with assistant');
  await fillField('What happened?', notes);
  await pressButton('Write draft');
}

describe('the record editor', () => {
  test('saves offline and syncs after reconnecting', async () => {
    const { phone } = await launchRecordEditor(app);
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
    await launchRecordEditor(app);
    await fillField('Summary', ' ');

    await pressButton('Save record');

    expect(await screen.findByText('Write a short summary')).toBeOnTheScreen();
  });

  test('keeps the content after a failed save', async () => {
    const { phone } = await launchRecordEditor(app);
    phone.adapters.storage.shouldFailWrite = () => true;

    await pressButton('Save record');

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByLabelText('Summary')).toHaveDisplayValue('Good energy.');
  });

  test("adds the assistant's draft after the typed summary", async () => {
    await launchRecordEditor(app);

    await requestSummaryDraft('backhand');

    await waitFor(() =>
      expect(screen.getByLabelText('Summary')).toHaveDisplayValue(
        'Good energy. Draft summary for Mia: worked on backhand',
      ),
    );
  });

  test('keeps the notes when the assistant is unavailable', async () => {
    await launchRecordEditor(app);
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
    const { phone, record } = await launchSessionWithRecord(app);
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
