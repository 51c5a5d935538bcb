import { LIMITS } from '@tutor/domain';
import { defineWriteRoute, type Route } from '../../http/route';
import { importStudents } from './commands';
import { importStudentsSchema } from './schemas';

export const studentImportRoutes: Route[] = [
  defineWriteRoute({
    method: 'POST',
    path: '/v1/student-imports',
    summary: 'Create up to 2,000 students in one transaction',
    status: 201,
    body: importStudentsSchema,
    // JSON adds ids, field names and escapes to the text of the largest file.
    maxBodySizeBytes: 3 * LIMITS.maxImportSizeBytes,
    run: (transaction, { body }) => importStudents(transaction, body),
  }),
];
