import { screen, waitFor } from '@testing-library/react-native';
import { fetchRows } from '../../../../server/test/factories';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pressButton } from '../../../test/user-actions';
import { createPhoneWithVideo, waitForPlayer } from '../../../test/video-review-actions';

const app = setUpApp();

async function openReviewMenu() {
  const { phone, video } = await createPhoneWithVideo(app);
  await phone.launchApp('/videos');
  await phone.openPath(`/videos/${video.id}`);
  await waitForPlayer(phone);
  await pressButton('Video options');
  return { phone, video };
}

async function deleteVideo() {
  await pressButton('Delete video');
  await screen.findByText('Delete this video?');
  await pressButton('Delete video');
}

test("shares the video under the student's name", async () => {
  const { phone } = await openReviewMenu();

  await pressButton('Save or share video');

  await waitFor(() =>
    expect(phone.adapters.fileSharer.shareFile).toHaveBeenCalledWith({
      uri: expect.stringContaining(app.server.url),
      fileName: 'Mia Torres 2027-01-12.mp4',
      mimeType: 'video/mp4',
    }),
  );
});

test('"Add to thread" saves an entry that links to the video', async () => {
  const { phone, video } = await openReviewMenu();
  await pressButton('Add to thread');
  await fillField('Message', 'Watch the follow-through');

  await pressButton(/^Save/);

  await waitFor(async () =>
    expect(await fetchRows(phone.client, 'messages')).toMatchObject([
      { studentId: video.studentId, videoId: video.id },
    ]),
  );
});

test('deletes the video after a confirmation', async () => {
  const { phone } = await openReviewMenu();

  await deleteVideo();

  await waitFor(async () => expect(await fetchRows(phone.client, 'videos')).toEqual([]));
});

test('the list confirms the deletion after the review closes', async () => {
  await openReviewMenu();

  await deleteVideo();

  await screen.findByText('No videos yet');
  expect(await screen.findByText('Video deleted')).toBeOnTheScreen();
});
