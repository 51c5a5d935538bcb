import { screen } from '@testing-library/react-native';
import { createStudent } from '../../server/test/factories';
import { pressButton } from './user-actions';

/** Returns a phone whose account has the student Mia Torres. The app is not launched yet. */
export async function createPhoneWithStudent(app) {
  const phone = await app.createPhone();
  return { ...phone, student: await createStudent(phone.client) };
}

/** Leads from the camera to the preview. */
export async function recordClip() {
  await pressButton('Start recording');
  await pressButton('Stop recording');
  await screen.findByLabelText('Video preview');
}

/** Records the fake camera's 30-second clip for Mia Torres, from the Videos tab. */
export async function saveRecording() {
  await pressButton('Record');
  await recordClip();
  await pressButton('Save video');
  await pressButton(/Mia Torres/);
}

export async function chooseFromGallery() {
  await pressButton('Upload');
  await pressButton(/^Choose from gallery/);
}

export async function uploadFromGallery() {
  await chooseFromGallery();
  await pressButton(/Mia Torres/);
}

/** `status` is the word on the row's chip, such as "Ready". */
export function findVideoRow(status) {
  return screen.findByRole('button', { name: new RegExp(`^Mia Torres, .*, ${status},`) });
}
