import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import pLimit from 'p-limit';
import type { FileSharer, SharedFile } from './transfer-adapters';

const RESERVED_CHARACTER_PATTERN = /[\s/\\:*?"<>|%#[\]{}^`]+/g;

/** Shares one file at a time, because each call deletes the copy made by the previous one. */
export function createNativeFileSharer(): FileSharer {
  const runSerially = pLimit(1);
  return { shareFile: (file) => runSerially(() => shareFile(file)), deleteSharedCopy };
}

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function deleteSharedCopy(): void {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

async function shareFile({ uri, fileName, mimeType }: SharedFile): Promise<void> {
  // On Android the receiving app can read the copy after `shareAsync` resolves, so it stays until the next call.
  deleteSharedCopy();
  const directory = getSharedDirectory();
  directory.create();

  const copy = new File(directory, fileName.replace(RESERVED_CHARACTER_PATTERN, ' '));
  if (uri.startsWith('file:')) await new File(uri).copy(copy);
  else await File.downloadFileAsync(uri, copy);
  await shareAsync(copy.uri, { mimeType });
}
