import { findFreeStarts, listSearchRanges, type Instant, type SessionProposal, type TimeSearch } from '@tutor/domain';
import { sql } from 'kysely';
import { selectRows } from '../../database/read-rows';
import type { AccountScope } from '../../database/schema';
import { listSessionsAroundInterval } from '../sessions/repository';

type ProposalParameters = { search: TimeSearch; now: Instant; timeZone: string };

export async function buildSessionProposal(
  scope: AccountScope,
  { search, now, timeZone }: ProposalParameters,
): Promise<SessionProposal> {
  const availability = {
    timeZone,
    availabilitySlots: await selectRows(scope, 'availabilitySlots', sql`true`),
    availabilityExceptions: await selectRows(scope, 'availabilityExceptions', sql`date = any(${search.dates})`),
  };
  const freeStarts: Instant[] = [];
  for (const { range } of listSearchRanges(search, now, timeZone)) {
    const sessions = await listSessionsAroundInterval(scope, range);
    const query = { ...availability, sessions, rangeStart: range.start, rangeEnd: range.end };
    freeStarts.push(...findFreeStarts(query, search.durationMin));
  }
  return { ...search, freeStarts };
}
