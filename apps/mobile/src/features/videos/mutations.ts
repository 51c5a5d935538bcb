import * as domain from '@tutor/domain';
import type { MutationDefinition } from '../../sync/mutation';

export const createVideoMutation: MutationDefinition<domain.CreateVideoInput & { professionalId: string }> = {
  type: 'video.create',
  label: 'New video',
  getRequest: ({ professionalId, ...body }) => ({ method: 'POST', path: '/v1/videos', body }),
  getChanges: ({ professionalId, ...input }) => domain.createVideo({ input, professionalId }),
};

export const updateVideoMutation: MutationDefinition<domain.UpdateVideoInput & { id: string }> = {
  type: 'video.update',
  label: 'Video edit',
  getRequest: ({ id, ...body }) => ({ method: 'PATCH', path: `/v1/videos/${id}`, body }),
  getChanges: ({ id, ...input }, { replica }) =>
    domain.updateVideo({
      video: replica.getRow('videos', id),
      input,
      messages: replica.listRowsByField('messages', 'videoId', id),
    }),
};

export const deleteVideoMutation: MutationDefinition<{ id: string }> = {
  type: 'video.delete',
  label: 'Deleted video',
  getRequest: ({ id }) => ({ method: 'DELETE', path: `/v1/videos/${id}` }),
  getChanges: ({ id }, { replica }) =>
    domain.deleteVideo({
      video: replica.getRow('videos', id),
      annotations: replica.listRowsByField('annotations', 'videoId', id),
      analyses: replica.listRowsByField('analyses', 'videoId', id),
      messages: replica.listRowsByField('messages', 'videoId', id),
    }),
};

export const videoMutations: MutationDefinition<unknown>[] = [
  createVideoMutation,
  updateVideoMutation,
  deleteVideoMutation,
];
