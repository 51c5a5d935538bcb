import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { createVideo, readFixture, uploadVideo } from '../../../../../server/test/fixtures/video-fixtures';
import { setUpApp } from '../../../../test/set-up-app';
import { pressButton, runUserAction } from '../../../../test/user-actions';
import { createPhoneWithStudent, saveRecording } from '../../../../test/video-actions';
import {
  createPhoneWithVideo,
  openReview,
  replacePlayerAfterError,
  scrubToFraction,
  waitForPlayer,
} from '../../../../test/video-review-actions';

const app = setUpApp();

async function setUpReview() {
  const { phone, video } = await createPhoneWithVideo(app);
  return { phone, player: await openReview(phone, video) };
}

test('the speed button slows playback to a quarter', async () => {
  const { player } = await setUpReview();
  await pressButton('Play');

  await pressButton('Speed, 1×');
  await pressButton('Speed, 0.5×');

  expect(player).toMatchObject({ isPlaying: true, rate: 0.25 });
});

test('the frame buttons pause and move by one frame', async () => {
  const { player } = await setUpReview();
  await pressButton('Play');

  await pressButton('Next frame');

  expect(player).toMatchObject({ isPlaying: false, positionS: expect.closeTo(0.0333, 3) });
});

test('dragging the scrubber seeks', async () => {
  const { player } = await setUpReview();

  await scrubToFraction('Video position', 0.5);

  expect(player).toMatchObject({ positionS: 15, isScrubbing: false });
});

test('a screen reader moves the scrubber by a second', async () => {
  await setUpReview();
  const scrubber = screen.getByRole('adjustable', { name: 'Video position' });

  await runUserAction(() => fireEvent(scrubber, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }));

  expect(scrubber).toHaveAccessibilityValue({ text: '0:01 of 0:30' });
});

test('a player whose URL has expired is replaced by one with a new URL', async () => {
  const { phone, player } = await setUpReview();
  await phone.setNow('2027-01-12T08:20:00.000Z');

  const renewedPlayer = await replacePlayerAfterError(phone);

  expect(renewedPlayer.uri).not.toBe(player.uri);
});

test('a video that fails twice loads again on "Try again"', async () => {
  const { phone } = await setUpReview();
  const renewedPlayer = await replacePlayerAfterError(phone);
  await runUserAction(() => renewedPlayer.emitError());

  await pressButton('Try again');

  expect(await waitForPlayer(phone)).not.toBe(renewedPlayer);
});

test('a video that stopped offline returns to its position after reconnecting', async () => {
  const { phone, player } = await setUpReview();
  await scrubToFraction('Video position', 0.5);
  await phone.setConnected(false);
  await runUserAction(() => player.emitError());
  await screen.findByText('Connect to play this video');

  await phone.setConnected(true);

  expect(await waitForPlayer(phone)).toMatchObject({ positionS: 15 });
});

test('a video recorded offline plays from its file after a restart', async () => {
  const phone = await createPhoneWithStudent(app);
  await phone.launchApp('/videos');
  await phone.setConnected(false);
  await saveRecording();
  await screen.findByText('Video saved');
  await phone.restartApp('/videos');

  await pressButton(/Mia Torres.*0:30/);

  expect((await waitForPlayer(phone)).uri).toMatch(/^file:/);
});

test('a video that another phone is uploading says so', async () => {
  const phone = await app.createPhone();
  const video = await createVideo(phone.client);

  await phone.launchApp(`/videos/${video.id}`);

  expect(await screen.findByText('Not uploaded yet')).toBeOnTheScreen();
});

test('a video whose upload failed on another phone says so, with the reason', async () => {
  const phone = await app.createPhone();
  const video = await uploadVideo(phone.client, readFixture('audio-only.mp4'));

  await phone.launchApp(`/videos/${video.id}`);

  await screen.findByText("This video didn't upload");
  expect(screen.getByText('This file has sound but no picture.')).toBeOnTheScreen();
});

test('an unknown video is not found', async () => {
  const phone = await app.createPhone();

  await phone.launchApp(`/videos/${randomUUID()}`);

  expect(await screen.findByText('Video not found')).toBeOnTheScreen();
});
