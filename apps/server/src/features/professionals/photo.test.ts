import fs from 'node:fs/promises';
import path from 'node:path';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();
const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0xd9]);

const createUrl = async (client, name) => (await client.post(`/v1/me/photo/${name}`)).body.url;
const uploadPhoto = async (client, body = JPEG_BYTES) =>
  fetch(await createUrl(client, 'upload-url'), { method: 'PUT', body });
const listPhotoFiles = ({ professionalId }) =>
  fs.readdir(path.join(server.config.mediaDirectory, 'pro', professionalId, 'photos'));

test.each(['approved', 'pending', 'rejected'])('serves the uploaded photo when the status is %s', async (status) => {
  const client = await server.createClient({ status });

  await uploadPhoto(client);

  const response = await fetch(await createUrl(client, 'download-url'));
  expect(Buffer.from(await response.arrayBuffer())).toEqual(JPEG_BYTES);
});

test('refuses an upload URL to a suspended account', async () => {
  const client = await server.createClient({ status: 'suspended' });

  expect((await client.post('/v1/me/photo/upload-url')).status).toBe(403);
});

test('keeps one file after concurrent uploads', async () => {
  const client = await server.createClient();

  await Promise.all([uploadPhoto(client), uploadPhoto(client), uploadPhoto(client)]);

  const { photoKey } = (await client.get('/v1/me')).body;
  expect(await listPhotoFiles(client)).toEqual([path.basename(photoKey)]);
});

test('deletes the file of a removed photo', async () => {
  const client = await server.createClient();
  await uploadPhoto(client);

  await client.delete('/v1/me/photo');

  expect(await listPhotoFiles(client)).toEqual([]);
});

test('answers 404 when there is no photo', async () => {
  const client = await server.createClient();

  expect((await fetch(await createUrl(client, 'download-url'))).status).toBe(404);
});

test('refuses a body that is not a JPEG image', async () => {
  const client = await server.createClient();

  expect((await uploadPhoto(client, '<svg/>')).status).toBe(400);
});

test('refuses a download URL after 15 minutes', async () => {
  const client = await server.createClient();
  await uploadPhoto(client);
  const url = await createUrl(client, 'download-url');
  server.clock.setNow('2027-01-12T08:15:00Z');

  expect((await fetch(url)).status).toBe(401);
});

test('refuses a download token as an upload token', async () => {
  const downloadUrl = await createUrl(await server.createClient(), 'download-url');

  const response = await fetch(downloadUrl.replace('photo-downloads', 'photo-uploads'), {
    method: 'PUT',
    body: JPEG_BYTES,
  });

  expect(response.status).toBe(401);
});
