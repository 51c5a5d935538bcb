import type { Adapters } from '../../adapters/adapters';
import type { Network } from '../../adapters/core/core-adapters';
import { NetworkError } from '../../api/errors';
import { TRANSIENT_STATUSES } from './upload-errors';

const CHUNK_SIZE_BYTES = 2_000_000;
/** The server keeps the part of a chunk that arrived before a timeout, so a slow connection still progresses. */
const REQUEST_TIMEOUT_MS = 120_000;

type FileUpload = {
  url: string;
  fileName: string;
  sizeBytes: number;
  signal: AbortSignal;
  onProgress: (uploadedBytes: number) => void;
};

type TusRequest = { method: 'HEAD' | 'PATCH'; headers?: Record<string, string>; body?: Uint8Array<ArrayBuffer> };

/** Sends the part of the file that the tus resource at `url` lacks. Only one chunk is in memory at a time. */
export async function uploadFile(
  { network, videoFiles }: Pick<Adapters, 'network' | 'videoFiles'>,
  upload: FileUpload,
): Promise<void> {
  const { fileName, sizeBytes, onProgress } = upload;
  const storedBytes = await videoFiles.getFileSizeBytes(fileName);
  if (storedBytes !== sizeBytes) throw new Error(`${fileName} must have ${sizeBytes} bytes, found ${storedBytes}`);

  let offset = await sendTusRequest(network, upload, { method: 'HEAD' });
  onProgress(offset);
  while (offset < sizeBytes) {
    const body = await videoFiles.readBytes(fileName, offset, Math.min(CHUNK_SIZE_BYTES, sizeBytes - offset));
    const headers = { 'Content-Type': 'application/offset+octet-stream', 'Upload-Offset': String(offset) };
    offset = await sendTusRequest(network, upload, { method: 'PATCH', headers, body });
    onProgress(offset);
  }
}

/** Resolves to the server's offset. */
async function sendTusRequest(network: Network, upload: FileUpload, request: TusRequest): Promise<number> {
  const { ok, status, headers } = await fetchResponse(network, upload, request);
  const offsetText = headers.get('Upload-Offset');
  if (ok && offsetText !== null) return Number(offsetText);

  const message = `The ${request.method} request received status ${status} without Upload-Offset`;
  // A response without X-Request-Id comes from a proxy or a captive portal.
  const isTransient = !headers.has('X-Request-Id') || TRANSIENT_STATUSES.includes(status);
  throw isTransient ? new NetworkError(message) : new Error(message);
}

async function fetchResponse(network: Network, { url, signal }: FileUpload, request: TusRequest): Promise<Response> {
  if (signal.aborted) throw new Error('The upload was aborted');
  const abortController = new AbortController();
  const abortRequest = (): void => abortController.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);
  try {
    const headers = { ...request.headers, 'Tus-Resumable': '1.0.0' };
    return await network.fetch(url, { ...request, headers, signal: abortController.signal });
  } catch (cause) {
    throw new NetworkError(`The ${request.method} request received no response`, { cause });
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
  }
}
