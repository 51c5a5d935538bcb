import { screen } from '@testing-library/react-native';
import { createSession, fetchRows } from '../../../server/test/factories';
import { createRecord } from '../../../server/test/record-factories';
import { waitUntil } from '../../../server/test/wait-until';
import { setUpApp } from '../set-up-app';
import { fillField, pressButton, pressControl } from '../user-actions';

const app = setUpApp();

test('acceptance 9: a drafted session summary is saved as a message of kind note', async () => {
  const phone = await app.createPhone();
  const session = await createSession(phone.client);
  await createRecord(phone.client, { sessionId: session.id, summary: 'Contact is earlier.', goals: 'Backhand' });
  const expectedDraft = 'Draft summary for Mia: worked on backhand. Contact is earlier.';
  await phone.launchApp();

  await pressControl('tab', 'Assistant');
  await pressButton('Attach a student');
  await pressButton(/Mia Torres/);
  await fillField('Ask the assistant', 'Write a session summary');
  await pressButton('Send');
  expect(await screen.findByText(expectedDraft)).toBeOnTheScreen();
  expect(await fetchRows(phone.client, 'messages')).toEqual([]);

  await pressButton('Save as note');
  const storedMessage = await waitUntil(async () => (await fetchRows(phone.client, 'messages'))[0]);
  expect(storedMessage).toMatchObject({ kind: 'note', studentId: session.studentId, body: expectedDraft });
});
