import type { SessionPackage } from '@tutor/domain';
import { router } from 'expo-router';

export function openPackage({ id }: Pick<SessionPackage, 'id'>): void {
  router.push(`/packages/${id}`);
}

export function openRenewal({ id, studentId }: SessionPackage): void {
  router.push(`/packages/new?studentId=${studentId}&renewId=${id}`);
}
