import { idParamsSchema } from '../../http/field-schemas';
import { defineWriteRoute, type Route } from '../../http/route';
import {
  createAnalysis,
  createAnnotation,
  deleteAnalysis,
  deleteAnnotation,
  updateAnalysis,
  updateAnnotation,
} from './commands';
import { createAnalysisSchema, createAnnotationSchema, updateAnalysisSchema, updateAnnotationSchema } from './schemas';

export const videoReviewRoutes: Route[] = [
  defineWriteRoute({
    method: 'POST',
    path: '/v1/annotations',
    summary: 'Add a note, with an optional drawing, at a position in a video',
    status: 201,
    body: createAnnotationSchema,
    run: (transaction, { body }) => createAnnotation(transaction, body),
  }),
  defineWriteRoute({
    method: 'PATCH',
    path: '/v1/annotations/:id',
    summary: 'Edit an annotation',
    params: idParamsSchema,
    body: updateAnnotationSchema,
    run: (transaction, { params, body }) => updateAnnotation(transaction, params.id, body),
  }),
  defineWriteRoute({
    method: 'DELETE',
    path: '/v1/annotations/:id',
    summary: 'Delete an annotation',
    params: idParamsSchema,
    run: (transaction, { params }) => deleteAnnotation(transaction, params.id),
  }),
  defineWriteRoute({
    method: 'POST',
    path: '/v1/analyses',
    summary: 'Add an analysis to a video',
    status: 201,
    body: createAnalysisSchema,
    run: (transaction, { body }) => createAnalysis(transaction, body),
  }),
  defineWriteRoute({
    method: 'PATCH',
    path: '/v1/analyses/:id',
    summary: 'Edit an analysis',
    params: idParamsSchema,
    body: updateAnalysisSchema,
    run: (transaction, { params, body }) => updateAnalysis(transaction, params.id, body),
  }),
  defineWriteRoute({
    method: 'DELETE',
    path: '/v1/analyses/:id',
    summary: 'Delete an analysis',
    params: idParamsSchema,
    run: (transaction, { params }) => deleteAnalysis(transaction, params.id),
  }),
];
