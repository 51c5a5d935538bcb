import { screen } from '@testing-library/react-native';
import { fetchRows } from '../../../server/test/factories';
import { waitUntil } from '../../../server/test/wait-until';
import { setUpApp } from '../set-up-app';
import { fillField, pressButton, pressControl } from '../user-actions';

const app = setUpApp();

test('acceptance 2: an added student appears in the list as invited', async () => {
  const phone = await app.createPhone();
  await phone.launchApp();
  await pressControl('tab', 'Students');
  await screen.findByText('No connected students yet');

  await pressButton('New student');
  await fillField('Name', 'Mia Torres');
  await pressButton('Save student');

  expect(await screen.findByRole('button', { name: /Mia Torres/ })).toHaveTextContent(/Invited/);
  const storedStudent = await waitUntil(async () => (await fetchRows(phone.client, 'students'))[0]);
  expect(storedStudent).toMatchObject({ name: 'Mia Torres', status: 'invited' });
});
