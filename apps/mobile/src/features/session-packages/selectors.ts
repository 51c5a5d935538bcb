import {
  listUncoveredSessions,
  sortPackagesNewestFirst,
  type Instant,
  type Session,
  type SessionPackage,
} from '@tutor/domain';
import type { Replica } from '../../sync/replica';
import { sortSessions } from '../sessions/selectors';

/** Returns the package's sessions that are still scheduled, unordered. */
export function listBookedSessions(replica: Replica, packageId: string): Session[] {
  return replica.listRowsByField('sessions', 'packageId', packageId).filter(isScheduled);
}

export function countBookedSessions(replica: Replica, packageId: string): number {
  return listBookedSessions(replica, packageId).length;
}

/** In start order. */
export function listLinkedSessions(replica: Replica, packageId: string): Session[] {
  return sortSessions(replica.listRowsByField('sessions', 'packageId', packageId));
}

/** Newest first. */
export function listStudentPackages(replica: Replica, studentId: string): SessionPackage[] {
  return sortPackagesNewestFirst(replica.listRowsByField('packages', 'studentId', studentId));
}

/** Returns the student's newest package, or else the newest one sold to anybody. */
export function findLastSoldPackage(replica: Replica, studentId: string | null): SessionPackage | null {
  const [studentPackage] = studentId ? listStudentPackages(replica, studentId) : [];
  return studentPackage ?? sortPackagesNewestFirst(replica.listRows('packages'))[0] ?? null;
}

/** Returns the student's future sessions that no package has a credit for, in start order. */
export function listUncoveredFutureSessions(
  replica: Replica,
  studentId: string,
  now: Instant,
  timeZone: string,
): Session[] {
  return listUncoveredSessions({
    sessionPackages: replica.listRowsByField('packages', 'studentId', studentId),
    scheduledSessions: sortSessions(replica.listRowsByField('sessions', 'studentId', studentId).filter(isScheduled)),
    timeZone,
  }).filter(({ startsAt }) => startsAt > now);
}

function isScheduled(session: Session): boolean {
  return session.status === 'scheduled';
}
