import {
  createNotFoundError,
  type AssistantContextIds,
  type AssistantTurn,
  type AssistantTurnPage,
} from '@tutor/domain';
import type { Generated, SelectQueryBuilder } from 'kysely';
import type { AccountScope, DatabaseSchema } from '../../database/schema';

// Both counts are even, so a prompt is never separated from its answer.
const PAGE_SIZE = 30;
const MAX_EARLIER_TURN_COUNT = 10;

type TurnTables = {
  assistantTurns: AssistantTurn & {
    professionalId: string;
    sequenceNumber: Generated<number>;
    /** The professional's `syncVersion` when the turn's context was read. */
    contextVersion: number;
  };
};

type TurnQuery = SelectQueryBuilder<DatabaseSchema & TurnTables, 'assistantTurns', AssistantTurn>;

/** Newest first. */
function selectTurns({ database, professionalId }: AccountScope): TurnQuery {
  return database
    .withTables<TurnTables>()
    .selectFrom('assistantTurns')
    .select(['id', 'role', 'content', 'proposal', 'contextStudentId', 'contextSessionId', 'createdAt'])
    .where('professionalId', '=', professionalId)
    .orderBy('sequenceNumber', 'desc');
}

/** `cursor` is the id of the previous page's last turn. Throws `not_found` when that turn does not exist. */
export async function getTurnPage(scope: AccountScope, cursor: string | undefined): Promise<AssistantTurnPage> {
  let query = selectTurns(scope).limit(PAGE_SIZE + 1);
  if (cursor) {
    const { sequenceNumber } = await selectTurns(scope)
      .select('sequenceNumber')
      .where('id', '=', cursor)
      .executeTakeFirstOrThrow(() => createNotFoundError('assistantTurns', cursor));
    query = query.where('sequenceNumber', '<', sequenceNumber);
  }
  const rows = await query.execute();
  const turns = rows.slice(0, PAGE_SIZE);
  const lastTurn = turns.at(-1);
  return { turns, nextCursor: lastTurn && rows.length > PAGE_SIZE ? lastTurn.id : null };
}

/** Returns the latest turns with the same context that was read at or after `minContextVersion`, oldest first. */
export async function listEarlierTurns(
  scope: AccountScope,
  { contextStudentId, contextSessionId }: AssistantContextIds,
  minContextVersion: number,
): Promise<AssistantTurn[]> {
  const turns = await selectTurns(scope)
    .where('contextStudentId', contextStudentId ? '=' : 'is', contextStudentId)
    .where('contextSessionId', contextSessionId ? '=' : 'is', contextSessionId)
    .where('contextVersion', '>=', minContextVersion)
    .limit(MAX_EARLIER_TURN_COUNT)
    .execute();
  return turns.reverse();
}

/** Call it inside `runAssistantTransaction`, so that no concurrent exchange is inserted between the turns. */
export async function insertTurns(
  { database, professionalId }: AccountScope,
  turns: readonly AssistantTurn[],
  contextVersion: number,
): Promise<void> {
  await database
    .withTables<TurnTables>()
    .insertInto('assistantTurns')
    .values(turns.map((turn) => ({ ...turn, professionalId, contextVersion })))
    .execute();
}

export async function deleteTurns({ database, professionalId }: AccountScope): Promise<void> {
  await database
    .withTables<TurnTables>()
    .deleteFrom('assistantTurns')
    .where('professionalId', '=', professionalId)
    .execute();
}
