import type { AssistantTurn, Instant, LocalDate } from '@tutor/domain';
import { router } from 'expo-router';

type ProposedTiming = { date?: LocalDate; startsAt?: Instant; durationMin?: number };

/** Only prefills the editor. Nothing is booked until the user saves there. */
export function openSessionEditor({ contextStudentId }: AssistantTurn, timing: ProposedTiming = {}): void {
  const params = contextStudentId ? { ...timing, studentId: contextStudentId } : timing;
  router.push({ pathname: '/sessions/new', params });
}
