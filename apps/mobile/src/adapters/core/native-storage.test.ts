import { setImmediate } from 'node:timers/promises';
import Storage from 'expo-sqlite/kv-store';
import { createNativeStorage } from './native-storage';

jest.mock('expo-sqlite/kv-store', () => ({ __esModule: true, default: { multiSet: jest.fn(), setItem: jest.fn() } }));

test('a write waits for a running transaction', async () => {
  const storage = createNativeStorage();
  const events = [];
  Storage.multiSet.mockImplementationOnce(() => setImmediate().then(() => events.push('transaction committed')));
  Storage.setItem.mockImplementationOnce(async () => events.push('write started'));

  await Promise.all([storage.multiSet([['students', '[]']]), storage.setItem('version', '1')]);

  expect(events).toEqual(['transaction committed', 'write started']);
});

test('a failed write rejects without blocking the next one', async () => {
  const storage = createNativeStorage();
  Storage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));

  const results = await Promise.allSettled([storage.multiSet([['students', '[]']]), storage.setItem('version', '1')]);

  expect(results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});
