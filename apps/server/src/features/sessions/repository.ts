import {
  getOverlapSearchRange,
  getSessionInterval,
  type Interval,
  type Session,
  type SessionPackage,
  type SessionTiming,
} from '@tutor/domain';
import { sql } from 'kysely';
import { getOptionalRow, selectRows } from '../../database/read-rows';
import type { AccountScope } from '../../database/schema';

/** Returns every session that can intersect `interval`, and some that do not. */
export function listSessionsAroundInterval(scope: AccountScope, interval: Interval): Promise<Session[]> {
  const { start, end } = getOverlapSearchRange(interval);
  return selectRows(scope, 'sessions', sql`starts_at >= ${start} and starts_at < ${end}`);
}

export function listNearbySessions(scope: AccountScope, timing: SessionTiming): Promise<Session[]> {
  return listSessionsAroundInterval(scope, getSessionInterval(timing));
}

/** `listNearbySessions` for several timings in one query. It does not read the sessions between them. */
export function listSessionsNearTimings(scope: AccountScope, timings: readonly SessionTiming[]): Promise<Session[]> {
  const ranges = timings.map((timing) => getOverlapSearchRange(getSessionInterval(timing)));
  const starts = ranges.map(({ start }) => start);
  const ends = ranges.map(({ end }) => end);
  return selectRows(
    scope,
    'sessions',
    sql`id in (
      select nearby.id
      from unnest(${starts}::timestamptz[], ${ends}::timestamptz[]) as ranges (range_start, range_end)
      join sessions as nearby on nearby.starts_at >= range_start and nearby.starts_at < range_end
      where nearby.professional_id = ${scope.professionalId}
    )`,
  );
}

/** Reads the student first, so an unknown student is `not_found` and not a mismatch with the package. */
export async function getPackageToLink(
  scope: AccountScope,
  { studentId, packageId }: { studentId?: string; packageId?: string | null },
): Promise<SessionPackage | null> {
  await getOptionalRow(scope, 'students', studentId);
  return getOptionalRow(scope, 'packages', packageId);
}
