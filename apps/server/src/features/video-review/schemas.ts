import {
  DRAWING_LIMITS,
  isCompleteShape,
  SHAPE_POINT_COUNTS,
  SHAPE_TYPES,
  type CreateAnalysisInput,
  type CreateAnnotationInput,
  type UpdateAnalysisInput,
  type UpdateAnnotationInput,
} from '@tutor/domain';
import { z } from 'zod';
import { idSchema, instantSchema, lineSchema, nameSchema, textSchema } from '../../http/field-schemas';

const coordinateSchema = z.number().min(0).max(1);

const shapeSchema = z
  .object({
    type: z.enum(SHAPE_TYPES),
    points: z.array(z.object({ x: coordinateSchema, y: coordinateSchema })).max(SHAPE_POINT_COUNTS.freehand.max),
  })
  .refine(
    isCompleteShape,
    `must have 2 points for a line, 3 for an angle and 2 to ${SHAPE_POINT_COUNTS.freehand.max} for freehand`,
  );

const drawingSchema = z.object({
  aspectRatio: z.number().min(DRAWING_LIMITS.minAspectRatio).max(DRAWING_LIMITS.maxAspectRatio),
  shapes: z.array(shapeSchema).min(1).max(DRAWING_LIMITS.maxShapeCount),
});

const annotationSchema = z.object({ atSeconds: z.number().min(0), text: lineSchema, drawing: drawingSchema.nullish() });

export const createAnnotationSchema = annotationSchema.extend({
  id: idSchema,
  videoId: idSchema,
}) satisfies z.ZodType<CreateAnnotationInput>;

export const updateAnnotationSchema = annotationSchema.partial() satisfies z.ZodType<UpdateAnnotationInput>;

const analysisSchema = z.object({ title: nameSchema, summary: textSchema.min(1) });

export const createAnalysisSchema = analysisSchema.extend({
  id: idSchema,
  videoId: idSchema,
  createdAt: instantSchema.optional(),
}) satisfies z.ZodType<CreateAnalysisInput>;

export const updateAnalysisSchema = analysisSchema.partial() satisfies z.ZodType<UpdateAnalysisInput>;
