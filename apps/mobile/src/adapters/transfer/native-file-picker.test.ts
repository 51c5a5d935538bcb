import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { nativeFilePicker } from './native-file-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

function mockPickedFile(sizeBytes) {
  const file = { size: sizeBytes, bytes: async () => new Uint8Array(sizeBytes), delete: jest.fn() };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'roster.csv', uri: 'file:///cache/1.csv' }] });
  File.mockImplementation(() => file);
  return file;
}

test('reads a file of exactly maxSizeBytes', async () => {
  mockPickedFile(3);

  expect(await nativeFilePicker.pickSpreadsheet(3)).toEqual({
    status: 'picked',
    fileName: 'roster.csv',
    bytes: new Uint8Array(3),
  });
});

test('refuses a file above maxSizeBytes', async () => {
  mockPickedFile(4);

  expect(await nativeFilePicker.pickSpreadsheet(3)).toEqual({ status: 'too_large', fileName: 'roster.csv' });
});

test('deletes the cached copy', async () => {
  const file = mockPickedFile(3);

  await nativeFilePicker.pickSpreadsheet(3);

  expect(file.delete).toHaveBeenCalledTimes(1);
});

test('reports cancellation', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFilePicker.pickSpreadsheet(3)).toEqual({ status: 'cancelled' });
});
