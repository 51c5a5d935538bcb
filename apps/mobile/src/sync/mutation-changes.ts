import type { RowChange, TableName } from '@tutor/domain';
import type { MutationContext, MutationDefinition, PendingMutation } from './mutation';
import type { Replica } from './replica';
import type { Overlay } from './replica-view';

const REFERENCED_TABLES: Readonly<Record<string, TableName>> = {
  studentId: 'students',
  packageId: 'packages',
  sessionId: 'sessions',
  videoId: 'videos',
};

/** Returns what `input` changes in the replica. Throws a `DomainError` when a rule refuses it. */
export function computeChanges<Input>(
  definition: MutationDefinition<Input>,
  input: Input,
  context: MutationContext,
): RowChange[] {
  const { replica } = context;
  const changes = definition.getChanges(input, context);
  const inserts = changes.filter((change) => change.type === 'insert');
  // The row exists after a double tap on Save, or when the server committed the entry and its response was lost.
  if (inserts.some(({ table, row }) => replica.findRow(table, row.id))) return [];
  assertReferencesExist(replica, changes, new Set(inserts.map(({ row }) => row.id)));
  return changes;
}

/** Does what the server's foreign keys do, so a screen can rely on a row's student, package, session and video. */
function assertReferencesExist(
  replica: Replica,
  changes: readonly RowChange[],
  insertedIds: ReadonlySet<string>,
): void {
  for (const change of changes) {
    if (change.type === 'delete') continue;
    for (const [field, value] of Object.entries(change.type === 'insert' ? change.row : change.fields)) {
      const table = REFERENCED_TABLES[field];
      if (table && typeof value === 'string' && !insertedIds.has(value)) replica.getRow(table, value);
    }
  }
}

/**
 * An entry that cannot be applied changes nothing in the view, and the server's answer decides what happens to it.
 * The overlay never throws: the entry is stored, so the error would block every launch.
 */
export function createOverlay(
  mutation: PendingMutation,
  getDefinition: (mutation: PendingMutation) => MutationDefinition<unknown>,
  timeZone: string,
): Overlay {
  return {
    id: mutation.id,
    getChanges(replica) {
      try {
        return computeChanges(getDefinition(mutation), mutation.input, { replica, now: mutation.editedAt, timeZone });
      } catch {
        return [];
      }
    },
  };
}
