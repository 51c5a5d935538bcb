import type { AvailabilitySlot } from '@tutor/domain';
import { sql } from 'kysely';
import { selectRows } from '../../database/read-rows';
import type { AccountScope } from '../../database/schema';

export function listSlots(scope: AccountScope): Promise<AvailabilitySlot[]> {
  return selectRows(scope, 'availabilitySlots', sql`true`);
}
