import { setTimeout as sleep } from 'node:timers/promises';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { createUploadLocker } from './upload-locker';

const server = setUpTestServer();

test('the lockers of two processes hold one key in turn', async () => {
  const otherLocker = createUploadLocker(server.config.databaseUrl, server.logger);
  const events = [];
  async function recordTask() {
    events.push('start');
    await sleep(200);
    events.push('end');
  }

  await Promise.all([
    server.services.uploadLocker.runWithLock('video', recordTask),
    otherLocker.runWithLock('video', recordTask),
  ]).finally(otherLocker.close);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('a task that rejects releases its lock', async () => {
  const { uploadLocker } = server.services;
  await Promise.allSettled([uploadLocker.runWithLock('video', () => Promise.reject(new Error('Write failed')))]);

  const result = await uploadLocker.runWithLock('video', async () => 'acquired');

  expect(result).toBe('acquired');
});
