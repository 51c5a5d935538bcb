import { getDemoStudentId } from '../../../../server/dev/demo/demo-students';
import { waitForThumbnails } from '../../browser/video-page';
import { failStorageWrites } from '../fail-storage-writes';

const RECORDER_PATH = `/videos/record?studentId=${getDemoStudentId('Leo Schäfer')}`;

async function openWithDeniedPermission(phone, permission) {
  await phone.page.evaluate((name) => localStorage.setItem('preview-denied-permissions', name), permission);
  await phone.openPath(RECORDER_PATH);
}

async function recordClip(phone) {
  await phone.pressButton('Start recording');
  await phone.pressButton('Stop recording');
  await phone.page.getByRole('button', { name: 'Retake' }).waitFor();
}

export const scenes = [
  { name: 'camera', isPopulated: true, prepare: (phone) => phone.openPath(RECORDER_PATH) },
  {
    name: 'recording',
    async prepare(phone) {
      await phone.openPath(RECORDER_PATH);
      await phone.pressButton('Start recording');
      await phone.page.getByText(/^0:0[2-9]$/).waitFor();
    },
  },
  { name: 'camera-without-microphone', prepare: (phone) => openWithDeniedPermission(phone, 'microphone') },
  { name: 'camera-denied', prepare: (phone) => openWithDeniedPermission(phone, 'camera') },
  {
    name: 'camera-error',
    async prepare(phone) {
      await phone.page.route(/portrait-6s/, (route) => route.abort());
      await phone.openPath(RECORDER_PATH);
    },
  },
  {
    name: 'preview',
    isPopulated: true,
    async prepare(phone) {
      await phone.openPath(RECORDER_PATH);
      await recordClip(phone);
    },
  },
  {
    name: 'preview-retake',
    async prepare(phone) {
      await phone.openPath(RECORDER_PATH);
      await recordClip(phone);
      await phone.pressButton('Retake');
    },
  },
  {
    name: 'preview-failed-save',
    async prepare(phone) {
      await phone.openPath(RECORDER_PATH);
      await recordClip(phone);
      await failStorageWrites(phone.page);
      await phone.pressButton('Save video');
      await phone.page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'preview-unplayable',
    async prepare(phone) {
      await phone.page.route(/portrait-6s/, (route) => route.fulfill({ body: 'truncated' }));
      await phone.openPath(RECORDER_PATH);
      await recordClip(phone);
    },
  },
  {
    name: 'unsaved-recording',
    async prepare(phone) {
      await phone.openPath(RECORDER_PATH);
      await recordClip(phone);
      await phone.openPath('/videos');
      await waitForThumbnails(phone.page);
    },
  },
  {
    name: 'recorded-offline',
    async prepare(phone) {
      await phone.openPath('/videos');
      await waitForThumbnails(phone.page);
      await phone.setConnected(false);
      await phone.pressButton('Record');
      await recordClip(phone);
      await phone.pressButton('Save video');
      await phone.page.getByRole('dialog').getByRole('button', { name: 'Leo Schäfer' }).click();
      await phone.page.getByText('Saved on this phone').waitFor();
    },
  },
];
