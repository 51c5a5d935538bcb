import { getDemoStudentId } from '../../../../server/dev/demo/demo-students';
import { createVideo } from '../../../../server/test/fixtures/video-fixtures';
import { PREVIEW_NOW } from '../../browser/preview';
import { chooseFromGallery, uploadFromGallery, waitForThumbnails } from '../../browser/video-page';

const MIA_ID = getDemoStudentId('Mia Torres');

async function openVideoList(phone, path = '/videos') {
  await phone.openPath(path);
  await waitForThumbnails(phone.page);
}

/** Lets the first 200,000 bytes through and leaves the next request unanswered. */
function stallUpload({ page }) {
  return page.route('**/v1/video-uploads/*', async (route) => {
    const offset = await route.request().headerValue('Upload-Offset');
    if (offset === null) await route.continue();
    if (offset === '0') await route.continue({ postData: route.request().postDataBuffer().subarray(0, 200_000) });
  });
}

export const scenes = [
  { name: 'videos', isPopulated: true, prepare: (phone) => openVideoList(phone) },
  {
    name: 'videos-by-student',
    async prepare(phone) {
      await openVideoList(phone);
      await phone.page.getByRole('radio', { name: 'By student' }).click();
      await waitForThumbnails(phone.page);
    },
  },
  { name: 'videos-empty', phoneOptions: {}, prepare: (phone) => phone.openPath('/videos') },
  {
    name: 'videos-no-results',
    async prepare(phone) {
      await openVideoList(phone);
      await phone.page.getByLabel('Search by student').fill('Serena');
    },
  },
  {
    name: 'videos-long-name-options',
    async prepare(phone) {
      const name = 'Alexandria Featherstonehaugh-Cholmondeley de la Cruz';
      await phone.client.patch(`/v1/students/${getDemoStudentId('Aisha Rahman')}`, { name });
      await openVideoList(phone);
      await phone.page.getByRole('button', { name: 'Video options' }).first().click();
    },
  },
  {
    name: 'upload-sources',
    async prepare(phone) {
      await openVideoList(phone);
      await phone.pressButton('Upload');
    },
  },
  { name: 'upload-student', prepare: (phone) => chooseFromGallery(phone) },
  {
    name: 'upload-in-progress',
    async prepare(phone) {
      await stallUpload(phone);
      await uploadFromGallery(phone, /Priya Nair/);
      await phone.page.getByText(/^\d\d% of/).waitFor();
    },
  },
  {
    name: 'upload-cancelled',
    async prepare(phone) {
      await stallUpload(phone);
      await uploadFromGallery(phone, /Priya Nair/);
      await phone.pressButton('Cancel upload');
    },
  },
  {
    name: 'upload-ready',
    async prepare(phone) {
      await uploadFromGallery(phone, /Priya Nair/);
      await phone.page.getByRole('button', { name: /Priya Nair.*Ready/ }).waitFor();
    },
  },
  {
    name: 'upload-failed',
    async prepare(phone) {
      await uploadFromGallery(phone, /Priya Nair/, 'audio-only.mp4');
      await phone.page.getByRole('button', { name: 'Retry upload' }).waitFor();
    },
  },
  {
    name: 'upload-on-another-phone',
    async prepare(phone) {
      await createVideo(phone.client, { studentId: MIA_ID, recordedAt: PREVIEW_NOW });
      await openVideoList(phone);
    },
  },
  { name: 'upload-too-long', prepare: (phone) => chooseFromGallery(phone, 'blank-602s.mp4') },
  {
    name: 'upload-photos-denied',
    async prepare(phone) {
      await phone.page.evaluate(() => localStorage.setItem('preview-denied-permissions', 'photos'));
      await openVideoList(phone);
      await phone.pressButton('Upload');
      await phone.pressButton(/^Choose from gallery/);
    },
  },
  {
    name: 'video-delete',
    async prepare(phone) {
      await openVideoList(phone);
      await phone.page.getByRole('button', { name: 'Video options' }).nth(3).click();
      await phone.pressButton('Delete video');
    },
  },
  {
    name: 'student-videos',
    isPopulated: true,
    prepare: (phone) => openVideoList(phone, `/students/${MIA_ID}?tab=videos`),
  },
  {
    name: 'student-videos-empty-offline',
    async prepare(phone) {
      await phone.openPath(`/students/${getDemoStudentId('Omar Haddad')}?tab=videos`);
      await phone.setConnected(false);
    },
  },
];
