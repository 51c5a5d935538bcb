import { idParamsSchema } from '../../http/field-schemas';
import { defineWriteRoute, type Route } from '../../http/route';
import { createStudent, updateStudent } from './commands';
import { createStudentSchema, updateStudentSchema } from './schemas';

export const studentRoutes: Route[] = [
  defineWriteRoute({
    method: 'POST',
    path: '/v1/students',
    summary: 'Create an invited student',
    status: 201,
    body: createStudentSchema,
    run: (transaction, { body }) => createStudent(transaction, body),
  }),
  defineWriteRoute({
    method: 'PATCH',
    path: '/v1/students/:id',
    summary: 'Edit, activate or archive a student',
    params: idParamsSchema,
    body: updateStudentSchema,
    run: (transaction, { params, body }) => updateStudent(transaction, params.id, body),
  }),
];
