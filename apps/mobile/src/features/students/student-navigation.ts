import type { Student } from '@tutor/domain';
import { router } from 'expo-router';

export function openStudentEditor({ id }: Student): void {
  router.push(`/students/${id}/edit`);
}

export function openNewSession({ id }: Student): void {
  router.push(`/sessions/new?studentId=${id}`);
}
