import * as domain from '@tutor/domain';
import { sql } from 'kysely';
import { getOptionalRow, listRowsByField, selectRows } from '../../database/read-rows';
import type { AccountScope } from '../../database/schema';
import { listEarlierTurns } from './repository';

/** Everything stored that may accompany a prompt. */
export type Conversation = {
  contextIds: domain.AssistantContextIds;
  contextVersion: number;
  context: domain.AssistantContext | null;
  earlierTurns: domain.AssistantTurn[];
};

/** Reads from one snapshot, so `contextVersion` is exactly the version of the rows in `context`. */
export function loadConversation(scope: AccountScope, input: domain.CreateAssistantTurnInput): Promise<Conversation> {
  return scope.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((database) => readConversation({ ...scope, database }, input));
}

async function readConversation(scope: AccountScope, input: domain.CreateAssistantTurnInput): Promise<Conversation> {
  const { syncVersion, timezone } = await scope.database
    .selectFrom('professionals')
    .select(['syncVersion', 'timezone'])
    .where('id', '=', scope.professionalId)
    .executeTakeFirstOrThrow();
  const session = await getOptionalRow(scope, 'sessions', input.contextSessionId);
  const student = await getOptionalRow(scope, 'students', input.contextStudentId ?? session?.studentId);
  if (session && session.studentId !== student?.id) {
    const message = `must belong to student ${student?.id}, received ${session.id}`;
    throw domain.createInvalidInputError('contextSessionId', message);
  }

  const contextIds = { contextStudentId: student?.id ?? null, contextSessionId: session?.id ?? null };
  const lastChangeVersion = student ? await getLastChangeVersion(scope, student.id) : 0;
  return {
    contextIds,
    contextVersion: syncVersion,
    context: student && (await readContext(scope, student, session, timezone)),
    earlierTurns: await listEarlierTurns(scope, contextIds, lastChangeVersion),
  };
}

async function readContext(
  scope: AccountScope,
  student: domain.Student,
  contextSession: domain.Session | null,
  timeZone: string,
): Promise<domain.AssistantContext> {
  const sessions = await listRowsByField(scope, 'sessions', 'studentId', student.id);
  const records = await selectRows(scope, 'sessionRecords', sql`session_id = any(${sessions.map(({ id }) => id)})`);
  return domain.buildAssistantContext({ student, contextSession, sessions, records, timeZone });
}

/**
 * A turn from before this version may quote text that has since been removed or made private. It is not a time,
 * because an edit made offline carries a time from before the turn.
 */
async function getLastChangeVersion({ database, professionalId }: AccountScope, studentId: string): Promise<number> {
  const { version } = await database
    .withTables<{ studentRecordVersions: { professionalId: string; studentId: string; version: number } }>()
    .selectFrom('students')
    .leftJoin('studentRecordVersions as records', (join) =>
      join
        .onRef('records.professionalId', '=', 'students.professionalId')
        .onRef('records.studentId', '=', 'students.id'),
    )
    .select(({ fn }) => fn<number>('greatest', ['students.editedVersion', 'records.version']).as('version'))
    .where('students.professionalId', '=', professionalId)
    .where('students.id', '=', studentId)
    .executeTakeFirstOrThrow();
  return version;
}
