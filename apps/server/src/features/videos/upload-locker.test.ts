import { setUpTestServer } from '../../../test/set-up-test-server';
import { createUploadLocker } from './upload-locker';

const server = setUpTestServer();

test('the locker of another process acquires a key only after its release', async () => {
  const otherLocker = createUploadLocker(server.config.databaseUrl, server.logger);
  const lock = server.services.uploadLocker.newLock('video');
  await lock.lock(new AbortController().signal, () => undefined);
  const events = [];
  const otherTask = otherLocker.runWithLock('video', async () => events.push('acquired'));
  // A locker's queries share one connection, so this resolves after its first attempt to lock `video`.
  await otherLocker.runWithLock('other-video', async () => undefined);

  events.push('released');
  await lock.unlock();
  await otherTask.finally(otherLocker.close);

  expect(events).toEqual(['released', 'acquired']);
});

test('a task that rejects releases its lock', async () => {
  const { uploadLocker } = server.services;
  await Promise.allSettled([uploadLocker.runWithLock('video', () => Promise.reject(new Error('Write failed')))]);

  const result = await uploadLocker.runWithLock('video', async () => 'acquired');

  expect(result).toBe('acquired');
});
