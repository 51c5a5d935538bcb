import * as domain from '@tutor/domain';
import type { MutationDefinition } from '../../sync/mutation';

export const importStudentsMutation: MutationDefinition<domain.ImportStudentsInput> = {
  type: 'student.import',
  label: 'Student import',
  getRequest: (input) => ({ method: 'POST', path: '/v1/student-imports', body: input }),
  getChanges: (input, { now }) => domain.importStudents({ input, now }),
};

export const studentImportMutations: MutationDefinition<unknown>[] = [importStudentsMutation];
