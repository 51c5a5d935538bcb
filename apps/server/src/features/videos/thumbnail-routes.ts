import { getThumbnailStorageKey } from '@tutor/domain';
import { runWriteTransaction } from '../../database/write-transaction';
import { receiveJpegFile } from '../../http/receive-jpeg-file';
import { versionResponseSchema } from '../../http/response-schemas';
import { defineAccountRoute, type Route } from '../../http/route';
import { sendMediaFile } from '../../http/send-media-file';
import { createSignedUrl } from '../../http/signed-urls';
import { markThumbnailStored } from './commands';
import { getVideo, listVideosByIds } from './repository';
import { thumbnailUrlsRequestSchema, thumbnailUrlsResponseSchema } from './schemas';
import { defineSignedVideoRoute, defineVideoUrlRoute } from './signed-routes';

const UPLOAD_PATH = '/v1/thumbnail-uploads/:token';
const DOWNLOAD_PATH = '/v1/thumbnail-downloads/:token';

export const thumbnailRoutes: Route[] = [
  defineVideoUrlRoute({
    path: '/v1/videos/:id/thumbnail-upload-url',
    summary: "Get a 15-minute URL that stores a video's thumbnail",
    signedPath: UPLOAD_PATH,
    prepare: ({ database }, reference) => getVideo(database, reference),
  }),
  defineSignedVideoRoute({
    method: 'PUT',
    path: UPLOAD_PATH,
    summary: 'Store a JPEG thumbnail',
    response: versionResponseSchema,
    async handle(ctx, services, reference) {
      const { professionalId } = reference;
      const { id } = await getVideo(services.database, reference);
      await receiveJpegFile(ctx, services.config.mediaDirectory, getThumbnailStorageKey(professionalId, id));
      return runWriteTransaction(services, { professionalId }, (transaction) => markThumbnailStored(transaction, id));
    },
  }),
  defineAccountRoute({
    method: 'POST',
    path: '/v1/videos/thumbnail-urls',
    summary: 'Get a 15-minute thumbnail URL for each of the videos that has a thumbnail',
    body: thumbnailUrlsRequestSchema,
    response: thumbnailUrlsResponseSchema,
    async handle({ services, account, body }) {
      const scope = { database: services.database, professionalId: account.professional.id };
      const urlsById: Record<string, string> = {};
      for (const { id, hasThumbnail } of await listVideosByIds(scope, body.ids)) {
        if (hasThumbnail) urlsById[id] = await createSignedUrl(services, account, DOWNLOAD_PATH, id);
      }
      return { urlsById };
    },
  }),
  defineSignedVideoRoute({
    method: 'GET',
    path: DOWNLOAD_PATH,
    summary: 'Download a thumbnail',
    handle(ctx, { config }, { professionalId, videoId }) {
      const storageKey = getThumbnailStorageKey(professionalId, videoId);
      return sendMediaFile(ctx, { mediaDirectory: config.mediaDirectory, storageKey, contentType: 'image/jpeg' });
    },
  }),
];
