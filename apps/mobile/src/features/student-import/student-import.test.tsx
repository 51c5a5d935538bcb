import { screen, waitFor } from '@testing-library/react-native';
import { createStudent, fetchRows } from '../../../../server/test/factories';
import { setUpApp } from '../../../test/set-up-app';
import { pressButton, pressControl, setSwitch } from '../../../test/user-actions';

const SIBLINGS_CSV = 'Name,Email\nMia Torres,torres@example.com\nLuca Torres,torres@example.com';

const app = setUpApp();

async function openImport() {
  const phone = await app.createPhone();
  await phone.launchApp('/students/import');
  return phone;
}

async function chooseFile(phone, content) {
  const result = { status: 'picked', fileName: 'roster.csv', bytes: new Uint8Array(Buffer.from(content)) };
  phone.adapters.filePicker.pickSpreadsheet.mockResolvedValue(result);
  await pressButton('Choose a CSV file');
}

test('an offline import reaches the server after reconnecting', async () => {
  const phone = await openImport();
  await phone.setConnected(false);
  await chooseFile(phone, SIBLINGS_CSV);
  await pressButton('Import 2 students');
  await screen.findByText(/1 change will sync later/);

  await phone.setConnected(true);

  await waitFor(async () => expect(await fetchRows(phone.client, 'students')).toHaveLength(2));
});

test('closing the preview saves nobody', async () => {
  const phone = await app.createPhone();
  await phone.launchApp('/students');
  await pressButton('Import students');
  await chooseFile(phone, SIBLINGS_CSV);

  await pressButton('Close');

  expect(await screen.findByText('No connected students yet')).toBeOnTheScreen();
});

test('choosing an imported file again selects nobody', async () => {
  const phone = await openImport();
  await chooseFile(phone, SIBLINGS_CSV);
  await pressButton('Import 2 students');
  await pressButton('Import students');

  await chooseFile(phone, SIBLINGS_CSV);

  expect(await screen.findByRole('button', { name: 'No students selected' })).toBeDisabled();
});

test('a likely duplicate can be selected', async () => {
  const phone = await app.createPhone();
  await createStudent(phone.client, { name: 'Mia Torres' });
  await phone.launchApp('/students/import');
  await chooseFile(phone, SIBLINGS_CSV);

  await pressControl('checkbox', /Already one of your students/);

  expect(screen.getByRole('button', { name: 'Import 2 students' })).toBeEnabled();
});

test('a deselected student is not imported', async () => {
  const phone = await openImport();
  await chooseFile(phone, SIBLINGS_CSV);
  await pressControl('checkbox', /Mia Torres/);

  await pressButton('Import 1 student');

  await waitFor(async () => expect(await fetchRows(phone.client, 'students')).toMatchObject([{ name: 'Luca Torres' }]));
});

test('Deselect all clears the selection', async () => {
  await chooseFile(await openImport(), SIBLINGS_CSV);

  await pressButton('Deselect all');

  expect(screen.getByRole('button', { name: 'No students selected' })).toBeDisabled();
});

test('Select all selects every student again', async () => {
  await chooseFile(await openImport(), SIBLINGS_CSV);
  await pressButton('Deselect all');

  await pressButton('Select all');

  expect(screen.getByRole('button', { name: 'Import 2 students' })).toBeEnabled();
});

test('unrecognised columns can be mapped by hand', async () => {
  const phone = await openImport();
  await chooseFile(phone, 'Élève;Classe\nChloé;5e');
  await setSwitch('File has column names', true);
  await pressButton(/^Élève, Not imported/);
  await pressControl('radio', 'Name');

  await pressButton('Import 1 student');

  await waitFor(async () => expect(await fetchRows(phone.client, 'students')).toMatchObject([{ name: 'Chloé' }]));
});

test('a bad row shows its line number and cause', async () => {
  await chooseFile(await openImport(), 'Name,Email\n\nJonas,jonas.example.com');

  await screen.findByText('Line 3 · Jonas');
  expect(screen.getByText("Email isn't a valid address: jonas.example.com")).toBeOnTheScreen();
});

test('a preview of 2,000 rows renders only the first ones', async () => {
  const names = Array.from({ length: 2_000 }, (_, index) => `Mia ${index}`);

  await chooseFile(await openImport(), ['Name', ...names].join('\n'));

  expect((await screen.findAllByRole('checkbox')).length).toBeLessThan(50);
});

test('a failed save keeps the preview and offers Retry', async () => {
  const phone = await openImport();
  await chooseFile(phone, SIBLINGS_CSV);
  phone.adapters.storage.shouldFailWrite = () => true;

  await pressButton('Import 2 students');

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

test.each([
  ['UTF-16', Buffer.from('\uFEFFName\nMia', 'utf16le')],
  ['Windows-1252', Buffer.from('Name\nZoë Bennett', 'latin1')],
  ['.xlsx', [0x50, 0x4b, 0x03, 0x04, 0x14, 0x00, 0x06, 0x00]],
])('a %s file gets the instructions for saving it as CSV UTF-8', async (_format, content) => {
  await chooseFile(await openImport(), content);

  expect(await screen.findByText(/Save As, then CSV UTF-8/)).toBeOnTheScreen();
});

test('a file above the size limit is refused with the limit named', async () => {
  const phone = await openImport();
  phone.adapters.filePicker.pickSpreadsheet.mockResolvedValue({ status: 'too_large', fileName: 'roster.csv' });

  await pressButton('Choose a CSV file');

  expect(await screen.findByText(/larger than 2\sMB/)).toBeOnTheScreen();
});

test('a picked contact fills the student editor', async () => {
  const phone = await openImport();
  const contact = { name: 'Zoë & Co', email: 'zoe+tennis@example.com', phone: '+44 7700 900123' };
  phone.adapters.contactPicker.pickContact.mockResolvedValue({ status: 'picked', contact });
  await pressButton('Pick from contacts');

  await pressButton('Save student');

  await waitFor(async () => expect(await fetchRows(phone.client, 'students')).toMatchObject([contact]));
});

test('denied contacts access links to Settings', async () => {
  const phone = await openImport();
  phone.adapters.contactPicker.pickContact.mockResolvedValue({ status: 'denied' });
  await pressButton('Pick from contacts');

  await pressButton('Open Settings');

  expect(phone.adapters.device.openSettings).toHaveBeenCalledTimes(1);
});

test('Pick from contacts is disabled while the picker is open', async () => {
  const phone = await openImport();
  phone.adapters.contactPicker.pickContact.mockReturnValue(new Promise(() => undefined));

  await pressButton('Pick from contacts');

  expect(screen.getByRole('button', { name: 'Pick from contacts' })).toBeDisabled();
});

test('Change file is disabled while the picker is open', async () => {
  const phone = await openImport();
  await chooseFile(phone, SIBLINGS_CSV);
  phone.adapters.filePicker.pickSpreadsheet.mockReturnValue(new Promise(() => undefined));

  await pressButton('Change file');

  expect(screen.getByRole('button', { name: 'Change file' })).toBeDisabled();
});
