import {
  getOverlapSearchRange,
  getSessionInterval,
  type Interval,
  type Session,
  type SessionTiming,
} from '@tutor/domain';
import { sql } from 'kysely';
import { selectRows } from '../../database/read-rows';
import type { AccountScope } from '../../database/schema';

/** Returns every session that can intersect `interval`, and some that do not. */
export function listSessionsAroundInterval(scope: AccountScope, interval: Interval): Promise<Session[]> {
  const { start, end } = getOverlapSearchRange(interval);
  return selectRows(scope, 'sessions', sql`starts_at >= ${start} and starts_at < ${end}`);
}

export function listNearbySessions(scope: AccountScope, timing: SessionTiming): Promise<Session[]> {
  return listSessionsAroundInterval(scope, getSessionInterval(timing));
}
