import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createNativeFileSharer } from './native-file-sharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    exists = true;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
  }
  Object.assign(Entry, { downloadFileAsync: jest.fn() });
  Object.assign(Entry.prototype, { copy: jest.fn(), create: jest.fn(), delete: jest.fn() });
  return { Directory: Entry, File: Entry, Paths: { cache: 'file:///cache' } };
});

const REMOTE_FILE = { uri: 'https://api.example.com/file', fileName: 'export.zip', mimeType: 'application/zip' };

beforeEach(() => jest.clearAllMocks());

test('downloads a remote file to the cache', async () => {
  await createNativeFileSharer().shareFile(REMOTE_FILE);

  expect(File.downloadFileAsync.mock.calls).toMatchObject([
    ['https://api.example.com/file', { uri: 'file:///cache/shared/export.zip' }],
  ]);
});

test('copies a local file to the cache', async () => {
  await createNativeFileSharer().shareFile({ uri: 'file:///1.mp4', fileName: 'Mia.mp4', mimeType: 'video/mp4' });

  expect(File.prototype.copy.mock.calls).toMatchObject([[{ uri: 'file:///cache/shared/Mia.mp4' }]]);
});

test('shares under a file name without reserved characters', async () => {
  await createNativeFileSharer().shareFile({ ...REMOTE_FILE, fileName: 'Mia/Leo #1.zip' });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/Mia Leo 1.zip', { mimeType: 'application/zip' });
});

test('deletes the previously shared copy', async () => {
  await createNativeFileSharer().shareFile(REMOTE_FILE);

  expect(Directory.prototype.delete.mock.contexts).toMatchObject([{ uri: 'file:///cache/shared' }]);
});

test('does not share a partial download', async () => {
  File.downloadFileAsync.mockRejectedValueOnce(new Error('Unable to download a file'));

  await expect(createNativeFileSharer().shareFile(REMOTE_FILE)).rejects.toThrow('Unable to download a file');

  expect(shareAsync).not.toHaveBeenCalled();
});
