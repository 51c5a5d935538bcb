import type { Video } from '@tutor/domain';
import { ApiError } from '../../http/api-error';
import type { Route } from '../../http/route';
import { sendMediaFile } from '../../http/send-media-file';
import type { Services } from '../../services';
import { getVideo, type VideoReference } from './repository';
import { defineSignedVideoRoute, defineVideoUrlRoute } from './signed-routes';
import { handleTusRequest } from './tus-handler';
import { openUpload } from './upload-lifecycle';

const UPLOAD_PATH = '/v1/video-uploads/:token';
// A token contains dots, and a player would read its last part as the file extension.
const DOWNLOAD_PATH = '/v1/video-downloads/:token/video.mp4';

async function getReadyVideo({ database }: Services, reference: VideoReference): Promise<Video> {
  const video = await getVideo(database, reference);
  if (video.uploadStatus !== 'ready') {
    throw new ApiError(409, 'video_not_ready', `uploadStatus must be ready, received ${video.uploadStatus}`);
  }
  return video;
}

export const videoFileRoutes: Route[] = [
  defineVideoUrlRoute({
    path: '/v1/videos/:id/upload-url',
    summary: 'Start, resume or retry an upload, and get its 15-minute tus URL',
    signedPath: UPLOAD_PATH,
    prepare: openUpload,
  }),
  defineSignedVideoRoute({
    method: 'HEAD',
    path: UPLOAD_PATH,
    summary: 'Read the offset of an upload (tus 1.0)',
    handle: handleTusRequest,
  }),
  defineSignedVideoRoute({
    method: 'PATCH',
    path: UPLOAD_PATH,
    summary: 'Append bytes to an upload (tus 1.0)',
    status: 204,
    handle: handleTusRequest,
  }),
  defineVideoUrlRoute({
    path: '/v1/videos/:id/download-url',
    summary: 'Get a 15-minute URL that plays a ready video',
    signedPath: DOWNLOAD_PATH,
    prepare: getReadyVideo,
  }),
  defineSignedVideoRoute({
    method: 'GET',
    path: DOWNLOAD_PATH,
    summary: 'Download a video or a byte range of it',
    async handle(ctx, services, reference) {
      const { mediaDirectory } = services.config;
      const { storageKey } = await getReadyVideo(services, reference);
      await sendMediaFile(ctx, { mediaDirectory, storageKey, contentType: 'video/mp4' });
    },
  }),
];
