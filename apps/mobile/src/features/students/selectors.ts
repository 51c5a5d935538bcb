import type { Student } from '@tutor/domain';
import type { Replica } from '../../sync/replica';

const NAME_COLLATOR = new Intl.Collator(undefined, { sensitivity: 'base' });

/** Invited students are listed under `active`. */
export type StudentFilter = 'active' | 'archived';

/** In name order. */
export function listStudents(replica: Replica, filter: StudentFilter): Student[] {
  return replica
    .listRows('students')
    .filter((student) => (student.status === 'archived') === (filter === 'archived'))
    .sort((left, right) => NAME_COLLATOR.compare(left.name, right.name));
}
