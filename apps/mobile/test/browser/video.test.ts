import { createStudent } from '../../../server/test/factories';
import { createReadyVideo, LANDSCAPE_CLIP, PORTRAIT_CLIP } from '../../../server/test/fixtures/video-fixtures';
import { createAnnotation } from '../../../server/test/video-review-factories';
import { waitUntil } from '../../../server/test/wait-until';
import { LARGE_PHONE, PREVIEW_NOW, SMALL_PHONE, startPreview } from './preview';
import { drawStroke, measureFrame, openReview, scrubToFraction, uploadFromGallery, waitForPlayer } from './video-page';

const AFTER_URL_EXPIRY = '2027-01-12T19:00:00.000Z';
const BUFFERED_SIZE_BYTES = 100_000;

let preview;
let phone;

beforeAll(async () => {
  preview = await startPreview();
});
beforeEach(async () => {
  await preview.server.call('setNow', PREVIEW_NOW);
  phone = await preview.createPhone();
});
afterEach(() => phone.context.close());
afterAll(() => preview.close());

function readPlayerState(playerIndex = 0) {
  return phone.page
    .locator('video')
    .nth(playerIndex)
    .evaluate((video) => ({
      uri: video.src,
      positionS: video.currentTime,
      isPlaying: !video.paused,
      firstPlayedPositionS: video.played.length > 0 ? video.played.start(0) : null,
    }));
}

/** Returns the first observed state after `positionS`, since a later read could find the clip ended. */
function waitForPosition(positionS, playerIndex) {
  return waitUntil(async () => {
    const state = await readPlayerState(playerIndex);
    return state.positionS > positionS && state;
  });
}

function isBottomEdgeVisible(element) {
  const { left, width, bottom } = element.getBoundingClientRect();
  return document.elementFromPoint(left + width / 2, bottom - 2) === element;
}

async function saveNote(text) {
  await phone.page.getByLabel('Note', { exact: true }).fill(text);
  await phone.pressButton('Save note');
}

/** Returns the bounds of the drawing on screen, as fractions of the frame on screen. */
async function measureDrawing() {
  const drawing = phone.page.getByRole('img', { name: 'Drawing', exact: true });
  const box = await drawing
    .locator('path')
    .first()
    .evaluate((path) => path.getBoundingClientRect().toJSON());
  const frame = await measureFrame(phone.page);
  return {
    left: (box.left - frame.x) / frame.width,
    top: (box.top - frame.y) / frame.height,
    right: (box.right - frame.x) / frame.width,
    bottom: (box.bottom - frame.y) / frame.height,
  };
}

/**
 * Makes the short clip load like a long one: the player receives only the start of the file, and its later requests
 * wait until the returned function is called.
 */
async function limitBuffering() {
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  await phone.page.route('**/video.mp4', (route) => release.then(() => route.continue()));
  await phone.page.route(
    '**/video.mp4',
    async (route) =>
      route.fulfill({ response: await route.fetch({ headers: { Range: `bytes=0-${BUFFERED_SIZE_BYTES - 1}` } }) }),
    { times: 1 },
  );
  return releaseRequests;
}

test('tapping a note added at 0:12 of an uploaded clip seeks the player to 0:12', async () => {
  await createStudent(phone.client, { name: 'Mia Torres' });
  await uploadFromGallery(phone, /Mia Torres/);
  await phone.pressButton(/Mia Torres.*0:30, Ready/);
  await waitForPlayer(phone.page);
  await scrubToFraction(phone.page, 'Video position', 0.4);
  await phone.pressButton('Add note at current time');
  await saveNote('Good knee bend');
  await phone.pressButton('Play');
  await waitForPosition(12.5);

  await phone.pressButton(/^0:12 Good knee bend/);

  expect(await readPlayerState()).toMatchObject({ positionS: expect.closeTo(12, 2), isPlaying: false });
});

test('the camera records after it is switched', async () => {
  await phone.openPath('/videos/record');
  await phone.page.getByRole('button', { name: 'Start recording', disabled: false }).waitFor();

  await phone.pressButton('Switch camera');
  await phone.pressButton('Start recording');

  expect(await phone.page.getByRole('timer').textContent()).toContain('/ 10:00');
});

test('tapping a note at 12.4 s seeks the player to within one frame of it', async () => {
  const video = await createReadyVideo(phone.client);
  await createAnnotation(phone.client, video, { atSeconds: 12.4, text: 'Contact point' });
  await openReview(phone, video);

  await phone.pressButton(/Contact point/);

  await phone.page.waitForFunction(() => !document.querySelector('video').seeking);
  expect((await readPlayerState()).positionS).toBeCloseTo(12.4, 2);
});

test.each([
  [LANDSCAPE_CLIP, 'smaller', LARGE_PHONE, SMALL_PHONE],
  [PORTRAIT_CLIP, 'larger', SMALL_PHONE, LARGE_PHONE],
])(
  'a line drawn on %s reappears at the same frame coordinates on a %s phone',
  async (fixture, _name, firstSize, secondSize) => {
    const video = await createReadyVideo(phone.client, { fixture });
    await phone.setPhoneSize(firstSize);
    await openReview(phone, video);
    await phone.pressButton('Draw on this frame');
    await phone.page.getByRole('tab', { name: 'Line' }).click();
    await drawStroke(phone.page, [
      { x: 0.25, y: 0.2 },
      { x: 0.6, y: 0.75 },
    ]);
    await phone.pressButton('Done');
    await saveNote('Swing path');
    await phone.pressButton(/Swing path/);

    await phone.setPhoneSize(secondSize);
    await openReview(phone, video);

    expect(await measureDrawing()).toEqual({
      left: expect.closeTo(0.25, 2),
      top: expect.closeTo(0.2, 2),
      right: expect.closeTo(0.6, 2),
      bottom: expect.closeTo(0.75, 2),
    });
  },
);

test('dragging across the picture moves frame by frame', async () => {
  await openReview(phone, await createReadyVideo(phone.client));

  await drawStroke(
    phone.page,
    [0.3, 0.35, 0.5, 0.7].map((x) => ({ x, y: 0.5 })),
  );

  expect(await readPlayerState()).toMatchObject({ positionS: expect.closeTo(0.6, 1), isPlaying: false });
});

test('linked videos play together and pause in alignment', async () => {
  const video = await createReadyVideo(phone.client);
  await createAnnotation(phone.client, video, { atSeconds: 15 });
  await createReadyVideo(phone.client, { studentId: video.studentId });
  await phone.openPath(`/videos/${video.id}/compare`);
  await phone.pressButton(/0 notes/);
  // A tap on the middle of the scrubber snaps to the note's marker.
  await phone.page.getByRole('slider', { name: 'Position of video A' }).click();
  await phone.pressButton('Link videos');
  await phone.pressButton('Play');
  await waitForPosition(1, 1);

  await phone.pressButton('Pause');

  expect((await readPlayerState(0)).positionS - (await readPlayerState(1)).positionS).toBeCloseTo(15, 2);
});

test('playback continues from the same position after the signed URL expires', async () => {
  const video = await createReadyVideo(phone.client);
  await createAnnotation(phone.client, video, { atSeconds: 22, text: 'Finish higher' });
  const releaseRequests = await limitBuffering();
  await openReview(phone, video);
  const { uri: expiredUri } = await readPlayerState();
  await phone.pressButton(/Finish higher/);
  await phone.pressButton('Play');

  await preview.server.call('setNow', AFTER_URL_EXPIRY);
  releaseRequests();

  expect(await waitForPosition(22.5)).toMatchObject({
    uri: expect.not.stringContaining(expiredUri),
    firstPlayedPositionS: expect.closeTo(22, 1),
    isPlaying: true,
  });
});

test('a new note can be typed without tapping its field', async () => {
  const noteField = phone.page.getByLabel('Note', { exact: true });
  await openReview(phone, await createReadyVideo(phone.client));
  await phone.pressButton('Add note at current time');
  await noteField.waitFor();

  await phone.page.keyboard.type('Late split step');

  expect(await noteField.inputValue()).toBe('Late split step');
});

test('the focused field stays visible when its sheet shrinks', async () => {
  const summaryField = phone.page.getByLabel('Summary');
  await openReview(phone, await createReadyVideo(phone.client));
  await phone.page.getByRole('tab', { name: 'Analyses' }).click();
  await phone.pressButton('New analysis');
  await summaryField.click();

  await phone.setPhoneSize({ ...SMALL_PHONE, viewport: { width: 360, height: 320 } });

  expect(await waitUntil(() => summaryField.evaluate(isBottomEdgeVisible))).toBe(true);
});
