import * as domain from '@tutor/domain';
import type { MutationDefinition } from '../../sync/mutation';

export const createStudentMutation: MutationDefinition<domain.CreateStudentInput> = {
  type: 'student.create',
  label: 'New student',
  getRequest: (input) => ({ method: 'POST', path: '/v1/students', body: input }),
  getChanges: (input, { now }) => domain.createStudent({ input, now }),
  getEditorPath: () => '/students/new',
};

export const updateStudentMutation: MutationDefinition<domain.UpdateStudentInput & { id: string }> = {
  type: 'student.update',
  label: 'Student edit',
  getRequest: ({ id, ...body }) => ({ method: 'PATCH', path: `/v1/students/${id}`, body }),
  getChanges: ({ id, ...input }, { replica }) =>
    domain.updateStudent({ student: replica.getRow('students', id), input }),
  getEditorPath: ({ id }) => `/students/${id}/edit`,
};

export const studentMutations: MutationDefinition<unknown>[] = [createStudentMutation, updateStudentMutation];
