import { screen, waitFor } from '@testing-library/react-native';
import { fetchRows } from '../../../../server/test/factories';
import { launchRecordEditor, launchSessionWithRecord } from '../../../test/record-actions';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pressButton } from '../../../test/user-actions';
import { countRecordDrafts } from './record-drafts';

const app = setUpApp();

function countDrafts(phone) {
  return countRecordDrafts(phone.adapters.storage, phone.account.professionalId);
}

describe('a draft', () => {
  test('survives the app being closed', async () => {
    const { phone, session } = await launchRecordEditor(app);

    await phone.restartApp(`/sessions/${session.id}`);
    await pressButton(/Unfinished record/);

    expect(await screen.findByLabelText('Summary')).toHaveDisplayValue('Good energy.');
  });

  test('is kept on request when the editor closes', async () => {
    const { phone } = await launchRecordEditor(app);

    await pressButton('Close');
    await pressButton('Keep draft');

    await screen.findByRole('tab', { name: 'Schedule' });
    expect(await countDrafts(phone)).toBe(1);
  });

  test('that was restored can be discarded', async () => {
    const { phone, session } = await launchRecordEditor(app);
    await phone.restartApp(`/records/new?sessionId=${session.id}`);
    await screen.findByText('Draft restored.');

    await pressButton('Close');
    await pressButton('Discard');

    await screen.findByRole('tab', { name: 'Schedule' });
    expect(await countDrafts(phone)).toBe(0);
  });

  test('is removed when the record is saved', async () => {
    const { phone } = await launchRecordEditor(app);

    await pressButton('Save record');

    await screen.findByRole('tab', { name: 'Schedule' });
    expect(await countDrafts(phone)).toBe(0);
  });

  test("does not revert another device's private flag", async () => {
    const { phone, record } = await launchSessionWithRecord(app);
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
