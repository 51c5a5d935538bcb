import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import os from 'node:os';
import path from 'node:path';
import sirv from 'sirv';
import { PREVIEW_DIRECTORY, runExpoCommand } from '../../../../scripts/expo-cli';

/** Builds the preview for production and serves it. With `PREVIEW_URL` set, uses that running preview instead. */
export async function startPreviewServer() {
  const runningUrl = process.env.PREVIEW_URL;
  if (runningUrl) return { url: runningUrl, close: () => Promise.resolve() };

  const outputDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'tutor-preview-'));
  await runExpoCommand(PREVIEW_DIRECTORY, ['export', '--platform', 'web', '--output-dir', outputDirectory]);
  const server = http.createServer(sirv(outputDirectory, { single: true, etag: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await fs.rm(outputDirectory, { recursive: true });
    },
  };
}
