import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPickedVideo } from '../../../test/adapters/fake-video-adapters';
import { setUpApp } from '../../../test/set-up-app';
import { pressButton, runUserAction } from '../../../test/user-actions';
import {
  chooseFromGallery,
  createPhoneWithStudent,
  findVideoRow,
  uploadFromGallery,
} from '../../../test/video-actions';

const app = setUpApp();

test("the student's Videos tab uploads without asking for the student", async () => {
  const phone = await createPhoneWithStudent(app);
  await phone.launchApp(`/students/${phone.student.id}?tab=videos`);

  await chooseFromGallery();

  expect(await findVideoRow('Ready')).toBeOnTheScreen();
});

test.each([
  [{ durationS: 602 }, /longer than 10 minutes/],
  [{ sizeBytes: 500_000_001 }, /larger than 500 MB/],
])('a gallery video with %j is refused with the reason', async (fields, expected) => {
  const phone = await createPhoneWithStudent(app);
  phone.adapters.videoPicker.pickVideo.mockResolvedValue(buildPickedVideo(fields));
  await phone.launchApp('/videos');

  await chooseFromGallery();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('denied photo access links to Settings', async () => {
  const phone = await createPhoneWithStudent(app);
  phone.adapters.videoPicker.pickVideo.mockResolvedValue('denied');
  await phone.launchApp('/videos');
  await chooseFromGallery();

  await pressButton('Open Settings');

  expect(phone.adapters.device.openSettings).toHaveBeenCalledTimes(1);
});

test('discards the temporary copy of a refused video', async () => {
  const { adapters, launchApp } = await createPhoneWithStudent(app);
  adapters.videoPicker.pickVideo.mockResolvedValue(buildPickedVideo({ durationS: 602 }));
  await launchApp('/videos');

  await chooseFromGallery();

  await waitFor(() => expect(adapters.videoPicker.discardClip).toHaveBeenCalledTimes(1));
});

test('discards the temporary copy when the student picker closes without a choice', async () => {
  const { adapters, launchApp } = await createPhoneWithStudent(app);
  await launchApp('/videos');
  await chooseFromGallery();
  const studentPicker = await screen.findByLabelText('Choose a student');

  await runUserAction(() => fireEvent(studentPicker, 'accessibilityEscape'));

  expect(adapters.videoPicker.discardClip).toHaveBeenCalledTimes(1);
});

test('does not discard the video when a student is chosen', async () => {
  const { adapters, launchApp } = await createPhoneWithStudent(app);
  await launchApp('/videos');

  await uploadFromGallery();
  await findVideoRow('Ready');

  expect(adapters.videoPicker.discardClip).not.toHaveBeenCalled();
});

test('a video that is being saved is not listed as an unsaved recording', async () => {
  const { adapters, launchApp } = await createPhoneWithStudent(app);
  const importFile = jest.spyOn(adapters.videoFiles, 'importFile').mockReturnValue(new Promise(() => undefined));
  await launchApp('/videos');

  await uploadFromGallery();
  await waitFor(() => expect(importFile).toHaveBeenCalled());

  expect(screen.queryByText('Unsaved recording.')).not.toBeOnTheScreen();
});
