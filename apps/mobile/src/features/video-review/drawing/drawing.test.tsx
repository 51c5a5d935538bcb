import { screen, waitFor } from '@testing-library/react-native';
import { fetchRows } from '../../../../../server/test/factories';
import { createAnnotation, RIGHT_ANGLE_DRAWING } from '../../../../../server/test/video-review-factories';
import { setUpApp } from '../../../../test/set-up-app';
import { pressButton, pressControl } from '../../../../test/user-actions';
import { createPhoneWithVideo, firePanGesture, openReview, setViewSize } from '../../../../test/video-review-actions';

const app = setUpApp();

/** The 16:9 frame is 320 × 180, with 110 points of margin above and below it. */
const CANVAS_SIZE = { width: 320, height: 400 };

async function drawRightAngle() {
  const { phone, video } = await createPhoneWithVideo(app);
  await openReview(phone, video);
  await pressButton('Draw on this frame');
  await pressControl('tab', 'Angle');
  await setViewSize('Drawing area', CANVAS_SIZE);
  await firePanGesture('Drawing area', { x: 160, y: 146 }, { x: 160, y: 200 });
  await firePanGesture('Drawing area', { x: 240, y: 200 });
  await screen.findByText('90°');
  return phone;
}

async function openSavedDrawing() {
  const { phone, video } = await createPhoneWithVideo(app);
  await createAnnotation(phone.client, video, { text: 'Knee bend', drawing: RIGHT_ANGLE_DRAWING });
  await openReview(phone, video);
  await pressButton(/Knee bend/);
  await screen.findByRole('img', { name: 'Drawing · 90°' });
  return phone;
}

test('an angle is saved relative to the video frame, without any text', async () => {
  const phone = await drawRightAngle();
  await pressButton('Done');

  await pressButton('Save note');

  await waitFor(async () =>
    expect(await fetchRows(phone.client, 'annotations')).toMatchObject([{ text: '', drawing: RIGHT_ANGLE_DRAWING }]),
  );
});

test('Undo removes the last point', async () => {
  await drawRightAngle();

  await pressButton('Undo');

  expect(await screen.findByText('Tap the last point')).toBeOnTheScreen();
});

test('going back asks, then discards the drawing and stays on the video', async () => {
  await drawRightAngle();
  await pressButton('Close');

  await pressButton('Discard');

  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
});

test('a saved drawing disappears on the next frame', async () => {
  await openSavedDrawing();

  await pressButton('Next frame');

  expect(screen.queryByRole('img', { name: 'Drawing · 90°' })).toBeNull();
});

test('clearing a saved drawing keeps its note', async () => {
  const phone = await openSavedDrawing();
  await pressButton('Options for the note at 0:12');
  await pressButton('Edit drawing');
  await pressButton('Clear');
  await pressButton('Done');

  await pressButton('Save note');

  await waitFor(async () =>
    expect(await fetchRows(phone.client, 'annotations')).toMatchObject([{ text: 'Knee bend', drawing: null }]),
  );
});
