import type { Video } from '@tutor/domain';
import type { Adapters } from '../../adapters/adapters';
import type { AccountClient } from '../../api/account-client';
import type { HttpClient } from '../../api/http-client';
import { getThumbnailFileName, getVideoFileName } from './local-videos';
import { fetchSignedUrl } from './signed-urls';
import { uploadFile } from './tus-client';

export type UploadServices = { adapters: Adapters; client: AccountClient; httpClient: HttpClient };

type VideoUpload = { video: Video; signal: AbortSignal; onProgress: (uploadedBytes: number) => void };

/** Sends the thumbnail first, because the phone deletes both files once the video is ready. */
export async function uploadVideo(services: UploadServices, { video, signal, onProgress }: VideoUpload): Promise<void> {
  const { id, sizeBytes, hasThumbnail } = video;
  if (!hasThumbnail) await uploadThumbnail(services, id);
  const url = await fetchSignedUrl(services.client, id, 'upload');
  await uploadFile(services.adapters, { url, fileName: getVideoFileName(id), sizeBytes, signal, onProgress });
}

async function uploadThumbnail({ adapters, client, httpClient }: UploadServices, videoId: string): Promise<void> {
  const fileName = getThumbnailFileName(videoId);
  const sizeBytes = await adapters.videoFiles.getFileSizeBytes(fileName);
  if (sizeBytes === 0) return;
  const url = await fetchSignedUrl(client, videoId, 'thumbnail-upload');
  await httpClient.uploadJpeg(url, await adapters.videoFiles.readBytes(fileName, 0, sizeBytes));
}
