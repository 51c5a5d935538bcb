import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { VideoFiles } from './video-adapters';

const DIRECTORY_NAME = 'videos';

function getFile(fileName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

/** vision-camera takes a file system path, not a URI. */
export function getFilePath(fileName: string): string {
  return decodeURIComponent(getFile(fileName).uri.replace(/^file:\/\//, ''));
}

export function deleteFileIfExists(file: File): void {
  if (file.exists) file.delete();
}

export const nativeVideoFiles: VideoFiles = {
  getFileUri: (fileName) => Promise.resolve(getFile(fileName).uri),
  getFileSizeBytes(fileName) {
    const file = getFile(fileName);
    return Promise.resolve(file.exists ? file.size : 0);
  },
  // `File.slice` would load the whole file.
  readBytes(fileName, offset, byteCount) {
    const handle = getFile(fileName).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return Promise.resolve(handle.readBytes(byteCount));
    } finally {
      handle.close();
    }
  },
  async importFile(sourceUri, fileName) {
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    await new File(sourceUri).move(getFile(fileName), { overwrite: true });
  },
  deleteFile(fileName) {
    deleteFileIfExists(getFile(fileName));
    return Promise.resolve();
  },
};
