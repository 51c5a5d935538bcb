import { once } from 'node:events';
import { PassThrough, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipArchive } from 'archiver';
import { CSV_FILES } from './csv-files';
import { JSON_FILE } from './json-file';
import type { Snapshot } from './snapshot';

/**
 * Streams the ZIP file at the pace of `destination`. Rejects, and destroys `destination`, when a query fails, when
 * `destination` closes early or after `timeoutMs`. No query is running once the promise settles.
 */
export async function writeArchive(snapshot: Snapshot, destination: Writable, timeoutMs: number): Promise<void> {
  const archive = new ZipArchive();
  const abortController = new AbortController();
  const appending = appendFiles(archive, snapshot, abortController.signal);
  appending.then(() => archive.finalize()).catch((error: Error) => archive.destroy(error));
  // `pipeline` reports the error, but adds no listener of its own when `destination` is already closed.
  archive.on('error', () => abortController.abort());
  try {
    await pipeline(archive, destination, { signal: AbortSignal.timeout(timeoutMs) });
  } finally {
    abortController.abort();
    await Promise.allSettled([appending]);
  }
}

async function appendFiles(archive: ZipArchive, snapshot: Snapshot, signal: AbortSignal): Promise<void> {
  for (const file of [...CSV_FILES, JSON_FILE]) {
    const content = new PassThrough();
    archive.append(content, { name: file.name, date: snapshot.exportedAt });
    for await (const chunk of file.generateChunks(snapshot)) {
      signal.throwIfAborted();
      if (!content.write(chunk)) await once(content, 'drain', { signal });
    }
    content.end();
  }
}
