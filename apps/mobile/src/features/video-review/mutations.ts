import * as domain from '@tutor/domain';
import type { MutationDefinition } from '../../sync/mutation';

type RowIds = { id: string; videoId: string };

function getReviewPath({ videoId }: RowIds): string {
  return `/videos/${videoId}`;
}

export const createAnnotationMutation: MutationDefinition<domain.CreateAnnotationInput> = {
  type: 'annotation.create',
  label: 'New video note',
  getRequest: (input) => ({ method: 'POST', path: '/v1/annotations', body: input }),
  getChanges: (input, { replica }) =>
    domain.createAnnotation({ video: replica.getRow('videos', input.videoId), input }),
  getEditorPath: getReviewPath,
};

export const updateAnnotationMutation: MutationDefinition<domain.UpdateAnnotationInput & RowIds> = {
  type: 'annotation.update',
  label: 'Video note edit',
  getRequest: ({ id, videoId, ...body }) => ({ method: 'PATCH', path: `/v1/annotations/${id}`, body }),
  getChanges: ({ id, videoId, ...input }, { replica }) =>
    domain.updateAnnotation({
      video: replica.getRow('videos', videoId),
      annotation: replica.getRow('annotations', id),
      input,
    }),
  getEditorPath: getReviewPath,
};

export const deleteAnnotationMutation: MutationDefinition<{ id: string }> = {
  type: 'annotation.delete',
  label: 'Deleted video note',
  getRequest: ({ id }) => ({ method: 'DELETE', path: `/v1/annotations/${id}` }),
  getChanges: ({ id }) => domain.deleteRow('annotations', id),
};

export const createAnalysisMutation: MutationDefinition<domain.CreateAnalysisInput> = {
  type: 'analysis.create',
  label: 'New analysis',
  getRequest: (input) => ({ method: 'POST', path: '/v1/analyses', body: input }),
  getChanges: (input, { replica, now }) =>
    domain.createAnalysis({ video: replica.getRow('videos', input.videoId), input, now }),
  getEditorPath: getReviewPath,
};

export const updateAnalysisMutation: MutationDefinition<domain.UpdateAnalysisInput & RowIds> = {
  type: 'analysis.update',
  label: 'Analysis edit',
  getRequest: ({ id, videoId, ...body }) => ({ method: 'PATCH', path: `/v1/analyses/${id}`, body }),
  getChanges: ({ id, videoId, ...input }, { replica }) =>
    domain.updateAnalysis({ analysis: replica.getRow('analyses', id), input }),
  getEditorPath: getReviewPath,
};

export const deleteAnalysisMutation: MutationDefinition<{ id: string }> = {
  type: 'analysis.delete',
  label: 'Deleted analysis',
  getRequest: ({ id }) => ({ method: 'DELETE', path: `/v1/analyses/${id}` }),
  getChanges: ({ id }) => domain.deleteRow('analyses', id),
};

export const videoReviewMutations: MutationDefinition<unknown>[] = [
  createAnnotationMutation,
  updateAnnotationMutation,
  deleteAnnotationMutation,
  createAnalysisMutation,
  updateAnalysisMutation,
  deleteAnalysisMutation,
];
