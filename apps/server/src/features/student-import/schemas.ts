import { LIMITS, STUDENT_STATUSES, type ImportStudentsInput } from '@tutor/domain';
import { z } from 'zod';
import { createStudentSchema } from '../students/schemas';

const importedStudentSchema = createStudentSchema.extend({ status: z.enum(STUDENT_STATUSES).optional() });

export const importStudentsSchema = z.object({
  students: z.array(importedStudentSchema).min(1).max(LIMITS.maxImportRowCount),
}) satisfies z.ZodType<ImportStudentsInput>;
