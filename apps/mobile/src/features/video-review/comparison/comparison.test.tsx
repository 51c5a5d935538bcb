import { screen, waitFor } from '@testing-library/react-native';
import { createReadyVideo, createVideo } from '../../../../../server/test/fixtures/video-fixtures';
import { setUpApp } from '../../../../test/set-up-app';
import { pressButton } from '../../../../test/user-actions';
import { createPhoneWithVideo, openReview, scrubToFraction } from '../../../../test/video-review-actions';

const app = setUpApp();

test("another student's video is not offered", async () => {
  const { phone, video } = await createPhoneWithVideo(app);
  await createVideo(phone.client);
  await openReview(phone, video);
  await pressButton('Video options');

  await pressButton('Compare with another video');

  expect(await screen.findByText('Nothing to compare yet')).toBeOnTheScreen();
});

test('linked videos keep their alignment while scrubbing', async () => {
  const { phone, video } = await createPhoneWithVideo(app);
  await createReadyVideo(phone.client, { studentId: video.studentId, recordedAt: '2027-01-11T08:00:00.000Z' });
  const { players } = phone.adapters.playback;
  await phone.launchApp(`/videos/${video.id}/compare`);
  await pressButton(/Yesterday/);
  await waitFor(() => expect(players).toHaveLength(2));
  await scrubToFraction('Position of video A', 0.5);
  await scrubToFraction('Position of video B', 0.3);
  await pressButton('Link videos');

  await scrubToFraction('Position of both videos', 0.5);

  expect(players.map((player) => player.positionS).sort()).toEqual([12, 18]);
});
