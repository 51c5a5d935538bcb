import type { Instant, LocalDate } from '@tutor/domain';
import { router } from 'expo-router';

/** With only a date, the editor suggests a free time on it. */
export function openSessionEditor(params: { date: LocalDate } | { startsAt: Instant }): void {
  router.push({ pathname: '/sessions/new', params });
}
