import { getPackageStatus, type SessionPackage } from '../session-packages';
import { updateRowAsSideEffect, type RowChange } from '../sync';
import { getLocalDate } from '../time';
import type { Session } from './session';

/** Expiry is judged by the session's local date, not by when the session is marked or synced. */
export function hasUsableCredit(sessionPackage: SessionPackage | null, session: Session, timeZone: string): boolean {
  if (!sessionPackage) return false;
  return getPackageStatus(sessionPackage, getLocalDate(session.startsAt, timeZone)) === 'active';
}

export function addUsedSessions(sessionPackage: SessionPackage | null, difference: number): RowChange[] {
  if (!sessionPackage) return [];
  return updateRowAsSideEffect('packages', sessionPackage, { usedSessions: sessionPackage.usedSessions + difference });
}
