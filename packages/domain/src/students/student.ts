import type { Instant } from '../time';

export const STUDENT_STATUSES = ['invited', 'active', 'archived'] as const;
export type StudentStatus = (typeof STUDENT_STATUSES)[number];

export type StudentProfile = {
  name: string;
  email: string | null;
  phone: string | null;
  level: string | null;
  goals: string | null;
  notes: string | null;
  guardianName: string | null;
  guardianEmail: string | null;
  guardianPhone: string | null;
};

export type Student = StudentProfile & { id: string; status: StudentStatus; createdAt: Instant };

export type CreateStudentInput = Partial<StudentProfile> & { id: string; name: string };
export type UpdateStudentInput = Partial<StudentProfile> & { status?: StudentStatus };
