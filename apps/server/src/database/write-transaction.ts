import { createNotFoundError, type Instant, type OverwrittenEdit, type WriteResponse } from '@tutor/domain';
import type { Clock } from '../adapters/clock';
import { publishAccountEvent } from './account-events';
import { executeSql } from './execute-sql';
import type { AccountScope, Database } from './schema';

const LOCK_SQL = `
  update professionals set sync_version = sync_version + 1 where id = $1
  returning sync_version as version, timezone as time_zone`;
const SELECT_KEY_SQL = 'select response from idempotency_keys where professional_id = $1 and key = $2';
const INSERT_KEY_SQL =
  'insert into idempotency_keys (professional_id, key, response, created_at) values ($1, $2, $3, $4)';

/** Who writes. Jobs and the back office set only `professionalId`. */
export type WriteOrigin = {
  professionalId: string;
  idempotencyKey?: string;
  clientId?: string;
  baseVersion?: number;
  editedAt?: Instant;
};

export type WriteTransaction = AccountScope & {
  /** The version that every row changed in this transaction receives. */
  version: number;
  timeZone: string;
  now: Instant;
  /** When the user made the edit, capped at `now`. Use it for `createdAt`. */
  editedAt: Instant;
  clientId: string | null;
  baseVersion: number | null;
  overwrittenEdits: OverwrittenEdit[];
};

export type WriteServices = { database: Database; clock: Clock };

/** Thrown to roll back the version increment of a repeated request. */
class AlreadyCommittedError extends Error {
  constructor(readonly response: WriteResponse) {
    super(`idempotencyKey was committed at version ${response.version}`);
  }
}

/**
 * The only way to change a professional's synced rows. The lock on the professional's row serialises the writes,
 * so versions commit in order and the overlap and credit checks inside `runCommand` cannot race.
 */
export async function runWriteTransaction(
  services: WriteServices,
  origin: WriteOrigin,
  runCommand: (transaction: WriteTransaction) => Promise<void>,
): Promise<WriteResponse> {
  const { professionalId, idempotencyKey } = origin;
  try {
    return await services.database.transaction().execute(async (database) => {
      const transaction = await lockProfessional({ database, clock: services.clock }, origin);
      if (idempotencyKey) await assertNotCommitted(transaction, idempotencyKey);

      await runCommand(transaction);

      const { version, overwrittenEdits, now } = transaction;
      const response = overwrittenEdits.length > 0 ? { version, overwrittenEdits } : { version };
      if (idempotencyKey) {
        await executeSql(database, INSERT_KEY_SQL, [professionalId, idempotencyKey, response, now]);
      }
      await publishAccountEvent(database, { type: 'version_changed', professionalId, version });
      return response;
    });
  } catch (error) {
    if (error instanceof AlreadyCommittedError) return error.response;
    throw error;
  }
}

async function lockProfessional({ database, clock }: WriteServices, origin: WriteOrigin): Promise<WriteTransaction> {
  const { professionalId, clientId = null, baseVersion = null } = origin;
  const [row] = await executeSql<{ version: number; timeZone: string }>(database, LOCK_SQL, [professionalId]);
  if (!row) throw createNotFoundError('professionals', professionalId);
  const { version, timeZone } = row;
  const now = clock.getNow();
  const editedAt = origin.editedAt && origin.editedAt < now ? origin.editedAt : now;
  return { database, professionalId, version, timeZone, now, editedAt, clientId, baseVersion, overwrittenEdits: [] };
}

async function assertNotCommitted({ database, professionalId }: AccountScope, key: string): Promise<void> {
  const [committed] = await executeSql<{ response: WriteResponse }>(database, SELECT_KEY_SQL, [professionalId, key]);
  if (committed) throw new AlreadyCommittedError(committed.response);
}
