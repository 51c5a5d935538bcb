import { execFile } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, PREVIEW_DIRECTORY } from '../../../../scripts/expo-cli';

/** Builds the preview for production and serves it. With `PREVIEW_URL` set, uses that running preview instead. */
export async function startPreviewServer() {
  const runningUrl = process.env.PREVIEW_URL;
  if (runningUrl) return { url: runningUrl, close: () => Promise.resolve() };

  const outputDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'tutor-preview-'));
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--output-dir', outputDirectory],
    { cwd: PREVIEW_DIRECTORY, env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' } },
  );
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
