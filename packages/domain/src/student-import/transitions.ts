import { createStudent } from '../students';
import type { RowChange } from '../sync';
import type { Instant } from '../time';
import type { ImportStudentsInput } from './student-import';

export function importStudents({ input, now }: { input: ImportStudentsInput; now: Instant }): RowChange[] {
  return input.students.flatMap((student) => createStudent({ input: student, status: student.status, now }));
}
