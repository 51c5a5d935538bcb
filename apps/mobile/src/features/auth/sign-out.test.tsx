import { randomUUID } from 'node:crypto';
import { screen, waitFor, within } from '@testing-library/react-native';
import { TEST_NOW } from '../../../../server/test/fake-clock';
import { setUpApp } from '../../../test/set-up-app';
import { submitSignIn } from '../../../test/sign-in-actions';
import { fillField, pressButton, pressControl } from '../../../test/user-actions';
import { getRecordDraftKey, storeRecordDraft } from '../session-records/record-drafts';
import { createLocalVideos, getVideoFileName } from '../videos/local-videos';

const app = setUpApp();

async function createPhoneWithUnsentWork() {
  const phone = await app.createPhone();
  const { adapters, account } = phone;
  const video = { id: randomUUID(), studentId: null, recordedAt: TEST_NOW };
  await storeRecordDraft(adapters.storage, getRecordDraftKey(account.professionalId, randomUUID()), {
    summary: 'Volleys',
  });
  await createLocalVideos(adapters, account.professionalId).addVideo(video);
  adapters.videoFiles.bytesByName.set(getVideoFileName(video.id), Buffer.from('content'));
  await phone.launchApp('/more');
  await phone.setConnected(false);
  await phone.openPath('/students/new');
  await fillField('Name', 'Mia Torres');
  await pressButton('Save student');
  return phone;
}

test('returns to sign-in', async () => {
  const phone = await app.createPhone();
  await phone.launchApp('/more');
  await pressButton('Sign out');
  await screen.findByText(/Everything is saved/);

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('names the unsent edits, drafts and videos', async () => {
  await createPhoneWithUnsentWork();

  await pressButton('Sign out');

  expect(await screen.findByLabelText('Sign out?')).toHaveTextContent(
    /1 unsent change.*1 record draft.*1 unsent video/,
  );
});

test('puts Discard last, where its confirmation has Cancel', async () => {
  await createPhoneWithUnsentWork();

  await pressButton('Sign out');

  const buttons = within(await screen.findByLabelText('Sign out?')).getAllByRole('button');
  expect(buttons.at(-1)).toHaveAccessibleName('Discard it and sign out');
});

test('keeps unsent work for the next sign-in', async () => {
  const phone = await createPhoneWithUnsentWork();
  await pressButton('Sign out');
  await pressButton('Keep it and sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  await phone.setConnected(true);

  await submitSignIn(phone.account);

  await pressControl('tab', 'Students');
  expect(await screen.findByRole('button', { name: /Mia Torres/ })).toBeOnTheScreen();
});

test('leaves nothing of the account on the phone after Discard', async () => {
  const { adapters } = await createPhoneWithUnsentWork();
  await pressButton('Sign out');
  await pressButton('Discard it and sign out');

  await pressButton('Discard and sign out');

  await waitFor(() =>
    expect([...adapters.storage.entries.keys(), ...adapters.videoFiles.bytesByName.keys()]).toEqual(['client-id']),
  );
});

describe('a sign-out by the server', () => {
  let signedOutPhone;

  beforeEach(async () => {
    signedOutPhone = await app.createPhone();
    await signedOutPhone.adapters.imageCache.saveImage('file:///frame.jpg', 'thumbnail');
    await signedOutPhone.launchApp('/more');
    await signedOutPhone.client.post('/v1/auth/sign-out', { refreshToken: signedOutPhone.account.refreshToken });
    await screen.findByRole('button', { name: 'Sign in' });
  });

  test('is explained on the sign-in screen', () => {
    expect(screen.getByText('You were signed out.')).toBeOnTheScreen();
  });

  test("prefills the account's email", () => {
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(signedOutPhone.account.email);
  });

  test('clears the thumbnails', async () => {
    expect(await signedOutPhone.adapters.imageCache.findImageUri('thumbnail')).toBeNull();
  });

  test('deletes the last shared file', () => {
    expect(signedOutPhone.adapters.fileSharer.deleteSharedCopy).toHaveBeenCalled();
  });
});
