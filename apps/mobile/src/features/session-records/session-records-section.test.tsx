import { screen, waitFor } from '@testing-library/react-native';
import { createSession, fetchRows } from '../../../../server/test/factories';
import { createRecord } from '../../../../server/test/record-factories';
import { launchSessionWithRecord } from '../../../test/record-actions';
import { setUpApp } from '../../../test/set-up-app';
import { pressButton } from '../../../test/user-actions';

const app = setUpApp();

describe('session detail', () => {
  test('shares a recap', async () => {
    const { phone } = await launchSessionWithRecord(app, { summary: 'Good energy.' });

    await pressButton('Share recap');

    expect(phone.adapters.device.shareText).toHaveBeenCalledWith(
      'Session recap for Mia Torres\nPrivate lesson on Tuesday, January 12\n\nGood energy.\n\nDana Whitfield',
    );
  });

  test('offers no recap of a private record', async () => {
    await launchSessionWithRecord(app, { private: true });

    await screen.findByText('Private');

    expect(screen.queryByRole('button', { name: 'Share recap' })).toBeNull();
  });

  test('deletes a record after confirmation', async () => {
    const { phone } = await launchSessionWithRecord(app);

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
