import { screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { nodeFetch } from '../../../../server/test/http-client';
import { allowRequests, refuseRequests } from '../../../test/refuse-requests';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pressButton } from '../../../test/user-actions';

const app = setUpApp();

async function openExport() {
  const phone = await app.createPhone();
  await phone.launchApp('/export');
  return phone;
}

/** Saves a student whose request is answered 429, so it stays queued while the phone is online. */
async function queueStudent(phone) {
  refuseRequests(phone, 'POST /v1/students');
  await phone.openPath('/students/new');
  await fillField('Name', 'Mia Torres');
  await pressButton('Save student');
  await screen.findByRole('button', { name: 'Export and share' });
}

test('the shared file contains an edit that was still queued', async () => {
  const phone = await openExport();
  const { shareFile } = phone.adapters.fileSharer;
  await queueStudent(phone);
  allowRequests(phone);

  await pressButton('Export and share');

  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  const archiveBytes = await (await nodeFetch(shareFile.mock.lastCall[0].uri)).arrayBuffer();
  expect(strFromU8(unzipSync(new Uint8Array(archiveBytes))['students.csv'])).toContain('Mia Torres');
});

test('nothing is shared while a queued edit cannot be sent', async () => {
  const phone = await openExport();
  await queueStudent(phone);

  await pressButton('Export and share');

  await screen.findByText("The export didn't finish.");
  expect(phone.adapters.fileSharer.shareFile).not.toHaveBeenCalled();
});

test('the button is disabled during the download', async () => {
  const phone = await openExport();
  phone.adapters.fileSharer.shareFile.mockReturnValue(new Promise(() => undefined));

  await pressButton('Export and share');

  expect(await screen.findByRole('button', { name: 'Preparing your file…' })).toBeDisabled();
});

test('a failed download can be retried', async () => {
  const phone = await openExport();
  phone.adapters.fileSharer.shareFile.mockRejectedValueOnce(new Error('Unable to download a file'));
  await pressButton('Export and share');

  await pressButton('Retry');

  await waitFor(() => expect(phone.adapters.fileSharer.shareFile).toHaveBeenCalledTimes(2));
});

test('exporting is disabled offline', async () => {
  const phone = await openExport();

  await phone.setConnected(false);

  expect(await screen.findByRole('button', { name: 'Export and share', disabled: true })).toBeOnTheScreen();
});
