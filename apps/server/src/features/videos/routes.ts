import { idParamsSchema } from '../../http/field-schemas';
import { defineWriteRoute, type Route } from '../../http/route';
import { createVideo, deleteVideo, updateVideo } from './commands';
import { videoFileRoutes } from './file-routes';
import { createVideoSchema, updateVideoSchema } from './schemas';
import { thumbnailRoutes } from './thumbnail-routes';

export const videoRoutes: Route[] = [
  defineWriteRoute({
    method: 'POST',
    path: '/v1/videos',
    summary: 'Create a video whose file is still to be uploaded',
    status: 201,
    body: createVideoSchema,
    run: (transaction, { body }) => createVideo(transaction, body),
  }),
  defineWriteRoute({
    method: 'PATCH',
    path: '/v1/videos/:id',
    summary: 'Move a video to another student',
    params: idParamsSchema,
    body: updateVideoSchema,
    run: (transaction, { params, body }) => updateVideo(transaction, params.id, body),
  }),
  defineWriteRoute({
    method: 'DELETE',
    path: '/v1/videos/:id',
    summary: 'Delete a video with its files, annotations and analyses',
    params: idParamsSchema,
    run: (transaction, { params }) => deleteVideo(transaction, params.id),
  }),
  ...videoFileRoutes,
  ...thumbnailRoutes,
];
