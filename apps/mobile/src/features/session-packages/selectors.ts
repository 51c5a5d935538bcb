import type { Replica } from '../../sync/replica';

/** Counts the package's sessions that are still scheduled. */
export function countBookedSessions(replica: Replica, packageId: string): number {
  return replica.listRowsByField('sessions', 'packageId', packageId).filter(({ status }) => status === 'scheduled')
    .length;
}
