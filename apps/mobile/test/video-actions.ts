import { fireEvent, screen } from '@testing-library/react-native';
import { createStudent } from '../../server/test/factories';
import { pressButton, runUserAction } from './user-actions';

/** Returns a phone whose account has the student Mia Torres. The app is not launched yet. */
export async function createPhoneWithStudent(app) {
  const phone = await app.createPhone();
  return { ...phone, student: await createStudent(phone.client) };
}

/** Launches the app and opens the camera for Mia Torres. `access` overrides the granted permissions. */
export async function openRecorder(app, access = {}) {
  const phone = await createPhoneWithStudent(app);
  Object.assign(phone.adapters.camera.access, access);
  await phone.launchApp('/videos');
  await phone.openPath(`/videos/record?studentId=${phone.student.id}`);
  return phone;
}

/** Records a clip and waits for its preview. */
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

/** Both presses arrive before the next render. */
export async function pressButtonTwice(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await runUserAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
