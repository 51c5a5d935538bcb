import { randomUUID } from 'node:crypto';
import { createStudent, fetchRows } from '../../../../server/test/factories';
import {
  createReadyVideo,
  createVideo,
  PORTRAIT_CLIP,
  readFixture,
  uploadVideo,
} from '../../../../server/test/fixtures/video-fixtures';
import { createAnnotation } from '../../../../server/test/video-review-factories';
import {
  drawKneeAngle,
  drawStroke,
  openReview,
  scrubToFraction,
  uploadFromGallery,
  waitForPlayer,
} from '../../browser/video-page';
import { failStorageWrites } from '../fail-storage-writes';

const CIRCLE_POINTS = Array.from({ length: 41 }, (_, index) => ({
  x: 0.7 + 0.09 * Math.cos(index / 6),
  y: 0.4 + 0.16 * Math.sin(index / 6),
}));

async function findDemoVideo(phone, durationS = 30) {
  return (await fetchRows(phone.client, 'videos')).find((video) => video.durationS === durationS);
}

/** A scene that starts on the demo's 30-second clip, paused on its note with a drawing. */
function createReviewScene(name, prepare, fields) {
  return {
    name,
    ...fields,
    async prepare(phone) {
      await openReview(phone, await findDemoVideo(phone));
      await phone.pressButton(/Good knee bend/);
      await prepare(phone);
    },
  };
}

/** A scene in which the request for the video's URL is answered by `handleRoute`. */
function createSourceScene(name, handleRoute, prepare) {
  return {
    name,
    async prepare(phone) {
      await phone.page.route('**/download-url', handleRoute);
      await phone.openPath(`/videos/${(await findDemoVideo(phone)).id}`);
      await prepare(phone);
    },
  };
}

async function typeNote(phone) {
  await phone.pressButton('Add note at current time');
  await phone.page.getByLabel('Note', { exact: true }).fill('Check the ready position');
}

async function alignVideos(phone, video) {
  await phone.openPath(`/videos/${video.id}/compare`);
  await phone.pressButton(/\d notes?$/);
  await phone.page.waitForFunction(() => document.querySelectorAll('video')[1]?.readyState > 2);
  await scrubToFraction(phone.page, 'Position of video A', 12.4 / 30);
  await scrubToFraction(phone.page, 'Position of video B', 0.4);
}

async function linkVideos(phone, video) {
  await alignVideos(phone, video);
  await phone.pressButton('Link videos');
  await waitForPlayer(phone.page);
}

export const scenes = [
  createReviewScene('review', (phone) => phone.pressButton('Speed, 1×'), { isPopulated: true }),
  {
    name: 'review-portrait',
    isPopulated: true,
    prepare: async (phone) => openReview(phone, await findDemoVideo(phone, 6)),
  },
  {
    name: 'review-enlarged',
    async prepare(phone) {
      await openReview(phone, await findDemoVideo(phone, 6));
      await phone.pressButton('Enlarge video');
    },
  },
  createReviewScene('review-analyses', (phone) => phone.page.getByRole('tab', { name: 'Analyses' }).click()),
  createReviewScene('review-menu', (phone) => phone.pressButton('Video options')),
  createReviewScene(
    'review-drawing',
    async (phone) => {
      await drawKneeAngle(phone);
      await phone.page.getByRole('tab', { name: 'Freehand' }).click();
      await drawStroke(phone.page, CIRCLE_POINTS);
    },
    { isPopulated: true },
  ),
  createReviewScene('note-editor', (phone) => phone.pressButton('Add note at current time')),
  createReviewScene('note-discard', async (phone) => {
    await typeNote(phone);
    await phone.page.getByLabel('Close sheet').click({ position: { x: 100, y: 100 } });
  }),
  createReviewScene('note-failed-save', async (phone) => {
    await typeNote(phone);
    await failStorageWrites(phone.page);
    await phone.pressButton('Save note');
  }),
  createReviewScene('note-deleted', async (phone) => {
    await phone.pressButton('Options for the note at 0:04');
    await phone.pressButton('Delete note');
  }),
  createReviewScene('note-rejected', async (phone) => {
    const annotation = (await fetchRows(phone.client, 'annotations')).find(({ text }) => text === 'Late split step');
    await phone.setConnected(false);
    await phone.pressButton('Options for the note at 0:04');
    await phone.pressButton('Edit note');
    await phone.page.getByLabel('Note', { exact: true }).fill('Early split step');
    await phone.pressButton('Save note');
    await phone.client.delete(`/v1/annotations/${annotation.id}`);
    await phone.setConnected(true);
    await phone.page.getByRole('button', { name: /didn't sync/ }).waitFor();
  }),
  createReviewScene('review-add-to-thread', async (phone) => {
    await phone.pressButton('Video options');
    await phone.pressButton('Add to thread');
  }),
  createReviewScene('analysis-editor-field-errors', async (phone) => {
    await phone.page.getByRole('tab', { name: 'Analyses' }).click();
    await phone.pressButton('New analysis');
    await phone.pressButton('Save analysis');
  }),
  { name: 'review-empty', prepare: async (phone) => openReview(phone, await findDemoVideo(phone, 9)) },
  {
    name: 'review-analyses-empty',
    async prepare(phone) {
      await openReview(phone, await findDemoVideo(phone, 9));
      await phone.page.getByRole('tab', { name: 'Analyses' }).click();
    },
  },
  {
    name: 'review-long-text',
    phoneOptions: {},
    async prepare(phone) {
      const student = await createStudent(phone.client, { name: 'Alexandria Featherstonehaugh-Cholmondeley' });
      const video = await createReadyVideo(phone.client, { studentId: student.id });
      await createAnnotation(phone.client, video, {
        text: 'The racket drops late and the elbow stays tight. '.repeat(4),
      });
      await openReview(phone, video);
    },
  },
  createSourceScene(
    'review-loading',
    () => undefined,
    (phone) => phone.page.getByLabel('Loading video').waitFor(),
  ),
  createSourceScene(
    'review-failed',
    (route) => route.fulfill({ json: { url: 'data:video/mp4,' }, headers: { 'Access-Control-Allow-Origin': '*' } }),
    (phone) => phone.page.getByText("Can't play this video").waitFor(),
  ),
  createSourceScene(
    'review-offline',
    (route) => route.abort(),
    async (phone) => {
      await phone.setConnected(false);
      await typeNote(phone);
      await phone.pressButton('Save note');
    },
  ),
  {
    name: 'review-uploading',
    async prepare(phone) {
      await phone.page.route('**/v1/video-uploads/*', () => undefined);
      await uploadFromGallery(phone, /Priya Nair/);
      await phone.pressButton('Review');
      await waitForPlayer(phone.page);
    },
  },
  {
    name: 'review-not-uploaded',
    phoneOptions: {},
    prepare: async (phone) => phone.openPath(`/videos/${(await createVideo(phone.client)).id}`),
  },
  {
    name: 'review-upload-failed',
    phoneOptions: {},
    async prepare(phone) {
      const video = await uploadVideo(phone.client, readFixture('audio-only.mp4'));
      await phone.openPath(`/videos/${video.id}`);
    },
  },
  { name: 'review-not-found', phoneOptions: {}, prepare: (phone) => phone.openPath(`/videos/${randomUUID()}`) },
  {
    name: 'compare-picker',
    prepare: async (phone) => phone.openPath(`/videos/${(await findDemoVideo(phone)).id}/compare`),
  },
  {
    name: 'compare-empty',
    prepare: async (phone) => phone.openPath(`/videos/${(await findDemoVideo(phone, 9)).id}/compare`),
  },
  { name: 'compare-aligning', prepare: async (phone) => alignVideos(phone, await findDemoVideo(phone)) },
  { name: 'compare', isPopulated: true, prepare: async (phone) => linkVideos(phone, await findDemoVideo(phone)) },
  {
    name: 'compare-offline',
    async prepare(phone) {
      await phone.openPath(`/videos/${(await findDemoVideo(phone)).id}/compare`);
      await phone.setConnected(false);
      await phone.pressButton(/\d notes?$/);
    },
  },
  {
    name: 'compare-portrait',
    async prepare(phone) {
      const video = await findDemoVideo(phone, 6);
      await createReadyVideo(phone.client, { fixture: PORTRAIT_CLIP, studentId: video.studentId });
      await linkVideos(phone, video);
    },
  },
];
