import { createStore, del, get, set } from 'idb-keyval';
import type { VideoFiles } from '../../src/adapters/video/video-adapters';

/** Keeps each file as a blob in IndexedDB, so it survives a reload. */
export function createBrowserVideoFiles(): VideoFiles {
  const store = createStore('video-files', 'blobs');

  async function getBlob(fileName: string): Promise<Blob> {
    return (await get<Blob>(fileName, store)) ?? new Blob();
  }

  return {
    getFileUri: async (fileName) => URL.createObjectURL(await getBlob(fileName)),
    getFileSizeBytes: async (fileName) => (await getBlob(fileName)).size,
    async readBytes(fileName, offset, byteCount) {
      const blob = await getBlob(fileName);
      return new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer());
    },
    async importFile(sourceUri, fileName) {
      await set(fileName, await (await fetch(sourceUri)).blob(), store);
    },
    deleteFile: (fileName) => del(fileName, store),
  };
}
