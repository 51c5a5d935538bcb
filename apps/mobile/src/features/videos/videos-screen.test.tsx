import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createStudent, fetchRows } from '../../../../server/test/factories';
import { createReadyVideo } from '../../../../server/test/fixtures/video-fixtures';
import { createMessage } from '../../../../server/test/record-factories';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pressButton, pressControl } from '../../../test/user-actions';
import { createPhoneWithStudent, findVideoRow, uploadFromGallery } from '../../../test/video-actions';

const app = setUpApp();

async function openDemoVideos() {
  const phone = await app.createPhone();
  await app.server.call('seedPractice', phone.account.professionalId);
  await phone.launchApp('/videos');
  await screen.findByRole('button', { name: /^Noah Kim/ });
  return phone;
}

async function openVideoOptions() {
  const phone = await app.createPhone();
  await createReadyVideo(phone.client);
  const otherStudent = await createStudent(phone.client, { name: 'Noah Kim' });
  await phone.launchApp('/videos');
  await pressButton('Video options');
  return { phone, otherStudent };
}

function listRowLabels() {
  return screen.getAllByRole('button', { name: /, Ready,/ }).map((row) => row.props.accessibilityLabel);
}

function listThumbnailUris() {
  return screen.UNSAFE_queryAllByType(Image).map((image) => image.props.source.uri);
}

test('lists videos newest first, with duration, status and analysis count', async () => {
  await openDemoVideos();

  expect(listRowLabels()).toEqual([
    'Aisha Rahman, Yesterday, 9:25\u00a0AM, 0:09, Ready, No analyses',
    'Noah Kim, Thu, Jan 7, 2:40\u00a0PM, 0:14, Ready, 1 analysis',
    'Leo Schäfer, Wed, Jan 6, 3:10\u00a0PM, 0:06, Ready, 1 analysis',
    'Mia Torres, Tue, Jan 5, 2:20\u00a0PM, 0:30, Ready, 2 analyses',
    'Mia Torres, Tue, Dec 8, 2026, 2:35\u00a0PM, 0:18, Ready, 1 analysis',
  ]);
});

test('"By student" orders the videos by name', async () => {
  await openDemoVideos();

  await pressControl('radio', 'By student');

  expect(listRowLabels().map((label) => label.split(' ')[0])).toEqual(['Aisha', 'Leo', 'Mia', 'Mia', 'Noah']);
});

test('search ignores accents', async () => {
  await openDemoVideos();

  await fillField('Search by student', 'schafer');

  expect(listRowLabels()).toEqual([expect.stringMatching(/^Leo Schäfer/)]);
});

test('the visible thumbnails share one request', async () => {
  const { adapters } = await openDemoVideos();

  await waitFor(() => expect(listThumbnailUris()).toHaveLength(5));

  expect(adapters.network.requests.filter((request) => request.includes('thumbnail'))).toEqual([
    'POST /v1/videos/thumbnail-urls',
  ]);
});

test('the thumbnail of an uploaded video is shown offline after a restart', async () => {
  const phone = await createPhoneWithStudent(app);
  await phone.launchApp('/videos');
  await uploadFromGallery();
  await findVideoRow('Ready');
  await waitFor(() => expect(phone.adapters.videoFiles.bytesByName.size).toBe(0));
  await phone.setConnected(false);

  await phone.restartApp('/videos');

  await waitFor(() => expect(listThumbnailUris()).toEqual([expect.stringMatching(/^file:\/\/\/images\//)]));
});

test('moves a video to another student', async () => {
  const { phone, otherStudent } = await openVideoOptions();
  await pressButton('Move to another student');

  await pressButton(/Noah Kim/);

  await waitFor(async () =>
    expect(await fetchRows(phone.client, 'videos')).toMatchObject([{ studentId: otherStudent.id }]),
  );
});

test("undoing a move restores the links of the video's messages", async () => {
  const phone = await app.createPhone();
  const video = await createReadyVideo(phone.client);
  const message = await createMessage(phone.client, { studentId: video.studentId, videoId: video.id });
  await createStudent(phone.client, { name: 'Noah Kim' });
  await phone.launchApp('/videos');
  await pressButton('Video options');
  await pressButton('Move to another student');
  await pressButton(/Noah Kim/);

  await pressButton('Undo');
  await waitFor(() => expect(phone.adapters.network.requests).toContain(`PATCH /v1/messages/${message.id}`));

  await waitFor(async () => expect(await fetchRows(phone.client, 'messages')).toMatchObject([{ videoId: video.id }]));
});

test('deletes a video after confirmation', async () => {
  const { phone } = await openVideoOptions();
  await pressButton('Delete video');
  await screen.findByText('Delete this video?');

  await pressButton('Delete video');

  await waitFor(async () => expect(await fetchRows(phone.client, 'videos')).toEqual([]));
});
