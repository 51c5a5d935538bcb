import type { Replica } from '../../sync/replica';

/** Weekly hours are optional, so the checklist stops asking for them once this many sessions are booked. */
const ESTABLISHED_SESSION_COUNT = 3;

export function isOnboarding(replica: Replica): boolean {
  const sessionCount = replica.countRows('sessions');
  const hasHours = replica.countRows('availabilitySlots') > 0;
  return sessionCount === 0 || (!hasHours && sessionCount < ESTABLISHED_SESSION_COUNT);
}
