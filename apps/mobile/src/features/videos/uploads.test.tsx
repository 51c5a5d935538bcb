import { screen, waitFor } from '@testing-library/react-native';
import { fetchRows } from '../../../../server/test/factories';
import { sendBytes } from '../../../../server/test/fixtures/video-fixtures';
import { buildPickedVideo } from '../../../test/adapters/fake-video-adapters';
import { setUpApp } from '../../../test/set-up-app';
import { pressButton, pressControl } from '../../../test/user-actions';
import { createPhoneWithStudent, findVideoRow, uploadFromGallery } from '../../../test/video-actions';
import { countUnsentVideos, discardUnsentVideos } from './unsent-videos';

const app = setUpApp();

/** `sendChunk(sendRequest, request)` replaces each request that sends the bytes from `offset`. */
function interceptChunk({ adapters }, offset, sendChunk) {
  const { interceptRequest } = adapters.network;
  adapters.network.interceptRequest = (sendRequest, request) =>
    (request.headers?.['Upload-Offset'] === `${offset}` ? sendChunk : interceptRequest)(sendRequest, request);
}

function waitForAbort(_sendRequest, { signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

/** Starts an upload that stores 100,000 bytes and then receives no response. */
async function startStalledUpload() {
  const phone = await createPhoneWithStudent(app);
  interceptChunk(phone, 0, (_sendRequest, { path, body }) =>
    sendBytes(app.server.url + path, body.subarray(0, 100_000)),
  );
  interceptChunk(phone, 100_000, waitForAbort);
  await phone.launchApp('/videos');
  await uploadFromGallery();
  await screen.findByText('30% of 0.3 MB uploaded');
  return phone;
}

test('a gallery video becomes ready with its thumbnail', async () => {
  const phone = await createPhoneWithStudent(app);
  await phone.launchApp('/videos');

  await uploadFromGallery();

  await findVideoRow('Ready');
  expect(await fetchRows(phone.client, 'videos')).toMatchObject([{ studentId: phone.student.id, hasThumbnail: true }]);
});

test('the phone deletes its files once the video is ready', async () => {
  const phone = await createPhoneWithStudent(app);
  await phone.launchApp('/videos');

  await uploadFromGallery();

  await findVideoRow('Ready');
  await waitFor(() => expect(phone.adapters.videoFiles.bytesByName.size).toBe(0));
});

test('a file that the server refuses shows the reason', async () => {
  const phone = await createPhoneWithStudent(app);
  phone.adapters.videoPicker.pickVideo.mockResolvedValue(buildPickedVideo({ fixture: 'audio-only.mp4' }));
  await phone.launchApp('/videos');

  await uploadFromGallery();

  expect(await screen.findByText('This file has sound but no picture.')).toBeOnTheScreen();
});

test('an upload interrupted for 20 minutes resumes from its offset as one video', async () => {
  const phone = await startStalledUpload();
  await phone.setConnected(false);
  await phone.setNow('2027-01-12T08:20:00Z');
  interceptChunk(phone, 0, waitForAbort);
  interceptChunk(phone, 100_000, (sendRequest) => sendRequest());

  await phone.setConnected(true);

  await findVideoRow('Ready');
  expect(await fetchRows(phone.client, 'videos')).toHaveLength(1);
});

test('an upload continues on another tab after a dropped request', async () => {
  const phone = await createPhoneWithStudent(app);
  const connection = new AbortController();
  const sendChunk = jest.fn((sendRequest) => sendRequest());
  sendChunk.mockImplementationOnce((sendRequest) => waitForAbort(sendRequest, connection));
  interceptChunk(phone, 0, sendChunk);
  await phone.launchApp('/videos');
  await uploadFromGallery();
  await waitFor(() => expect(sendChunk).toHaveBeenCalled());
  await pressControl('tab', 'Students');

  connection.abort();

  await waitFor(async () => expect(await fetchRows(phone.client, 'videos')).toMatchObject([{ uploadStatus: 'ready' }]));
});

test('a cancelled upload stays cancelled after a restart', async () => {
  const phone = await startStalledUpload();
  await pressButton('Cancel upload');

  await phone.restartApp('/videos');

  expect(await findVideoRow('Not uploaded')).toBeOnTheScreen();
});

test('Retry finishes a cancelled upload', async () => {
  const phone = await startStalledUpload();
  await pressButton('Cancel upload');
  interceptChunk(phone, 100_000, (sendRequest) => sendRequest());

  await pressButton('Retry upload');

  expect(await findVideoRow('Ready')).toBeOnTheScreen();
});

test('repeated refusals fail the upload and keep the video on the phone', async () => {
  const phone = await createPhoneWithStudent(app);
  interceptChunk(phone, 0, (_sendRequest, { path, body }) => sendBytes(app.server.url + path, body.subarray(0, 1), 7));
  await phone.launchApp('/videos');

  await uploadFromGallery();

  await findVideoRow('Failed');
  expect(await countUnsentVideos(phone.adapters, phone.account.professionalId)).toBe(1);
});

test('deleting a video during its upload deletes its files from the phone', async () => {
  const phone = await startStalledUpload();
  await pressButton('Video options');
  await pressButton('Delete video');
  await screen.findByText('Delete this video?');

  await pressButton('Delete video');

  await waitFor(() => expect(phone.adapters.videoFiles.bytesByName.size).toBe(0));
});

test('discarding unsent videos deletes their files', async () => {
  const phone = await startStalledUpload();

  await discardUnsentVideos(phone.adapters, phone.account.professionalId);

  expect(phone.adapters.videoFiles.bytesByName.size).toBe(0);
});
