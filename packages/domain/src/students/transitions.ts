import { insertRow, updateRow, type RowChange } from '../sync';
import type { Instant } from '../time';
import type { CreateStudentInput, Student, StudentStatus, UpdateStudentInput } from './student';

type CreateStudentParameters = { input: CreateStudentInput; now: Instant; status?: StudentStatus };

export function createStudent({ input, now, status = 'invited' }: CreateStudentParameters): RowChange[] {
  return insertRow('students', {
    id: input.id,
    name: input.name,
    email: input.email ?? null,
    phone: input.phone ?? null,
    level: input.level ?? null,
    goals: input.goals ?? null,
    notes: input.notes ?? null,
    guardianName: input.guardianName ?? null,
    guardianEmail: input.guardianEmail ?? null,
    guardianPhone: input.guardianPhone ?? null,
    status,
    createdAt: now,
  });
}

export function updateStudent({ student, input }: { student: Student; input: UpdateStudentInput }): RowChange[] {
  return updateRow('students', student, input);
}
