import { screen } from '@testing-library/react-native';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pressButton } from '../../../test/user-actions';

const app = setUpApp();

async function openProfile(status = 'approved') {
  const phone = await app.createPhone({ status });
  await phone.launchApp('/more');
  await pressButton(/^Edit profile/);
  return phone;
}

/** Returns the profile as the server then has it. */
async function saveProfile(phone, buttonName = 'Save profile') {
  await pressButton(buttonName);
  await screen.findByRole('button', { name: /^Edit profile/ });
  return (await phone.client.get('/v1/me')).body;
}

async function choosePhoto() {
  await pressButton('Add photo');
  await pressButton('Choose from gallery');
}

test('shows a saved name on More', async () => {
  await openProfile();
  await fillField('Name', 'Dana Reyes');

  await pressButton('Save profile');

  expect(await screen.findByRole('button', { name: 'Edit profile, Dana Reyes' })).toBeOnTheScreen();
});

test('saves disciplines that were typed but not added', async () => {
  const phone = await openProfile();
  await fillField('Disciplines', 'Tennis');
  await pressButton('Add discipline');
  await fillField('Disciplines', 'Padel, tennis, Squash');

  expect((await saveProfile(phone)).disciplines).toEqual(['Tennis', 'Padel', 'Squash']);
});

test('requires a session type', async () => {
  await openProfile();
  await pressButton('Remove Private lesson');
  await pressButton('Remove Assessment');
  await pressButton('Remove Review');
  await pressButton('Remove Consultation');

  await pressButton('Save profile');

  expect(await screen.findByRole('alert')).toHaveTextContent('Add at least one session type');
});

test('finds a time zone by one of its cities', async () => {
  const phone = await openProfile();
  await pressButton(/^Time zone/);
  await fillField('Search by city or country', 'mumbai');
  await pressButton(/^Kolkata/);

  expect((await saveProfile(phone)).timezone).toBe('Asia/Kolkata');
});

test("keeps another device's edit of an untouched field", async () => {
  const phone = await openProfile();
  await phone.client.patch('/v1/me', { bio: 'Level 3 coach' });
  await fillField('Name', 'Dana Reyes');

  expect(await saveProfile(phone)).toMatchObject({ name: 'Dana Reyes', bio: 'Level 3 coach' });
});

test('keeps the content of a failed save for Retry', async () => {
  const phone = await openProfile();
  await phone.setConnected(false);
  await fillField('Bio', 'Level 3 coach');
  await pressButton('Save profile');
  await screen.findByText(/Can't reach the server/);
  await phone.setConnected(true);

  expect((await saveProfile(phone, 'Retry')).bio).toBe('Level 3 coach');
});

test("uploads an applicant's photo", async () => {
  const phone = await openProfile('pending');
  await choosePhoto();

  expect((await saveProfile(phone)).photoKey).toMatch(/^pro\/.+\.jpg$/);
});

test('shows a cached photo after an offline restart', async () => {
  const phone = await openProfile();
  await choosePhoto();
  const { photoKey } = await saveProfile(phone);
  await phone.adapters.imageCache.saveImage('file:///cache/photo.jpg', photoKey);
  await phone.setConnected(false);

  await phone.restartApp('/more');

  expect(await screen.findByLabelText('Profile photo')).toBeOnTheScreen();
});

test('removes the photo', async () => {
  const phone = await openProfile();
  await choosePhoto();
  await saveProfile(phone);
  await pressButton(/^Edit profile/);
  await pressButton('Change photo');
  await pressButton('Remove photo');

  expect((await saveProfile(phone)).photoKey).toBeNull();
});

test('links to Settings when the camera is denied', async () => {
  const { adapters } = await openProfile();
  adapters.photoPicker.pickPhoto.mockResolvedValue({ type: 'denied' });
  await pressButton('Add photo');
  await pressButton('Take a photo');

  await pressButton('Open Settings');

  expect(adapters.device.openSettings).toHaveBeenCalledTimes(1);
});
