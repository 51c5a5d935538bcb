import { FakeStorage } from '../../../test/adapters/fake-storage';
import { recordPushTap } from './record-push-tap';

test('refuses a tap that is reported again after a later one', async () => {
  const storage = new FakeStorage();
  await recordPushTap(storage, 'first-id');
  await recordPushTap(storage, 'second-id');

  expect(await recordPushTap(storage, 'first-id')).toBe(false);
});

test('accepts a new tap when the storage write fails', async () => {
  const storage = new FakeStorage();
  storage.shouldFailWrite = () => true;

  expect(await recordPushTap(storage, 'first-id')).toBe(true);
});
