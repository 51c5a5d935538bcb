import { getChangedRowId, type RowChange } from '@tutor/domain';
import type { Clock } from '../adapters/core/core-adapters';
import type { MutationDefinition, PendingMutation } from './mutation';
import { computeChanges } from './mutation-changes';
import type { MutationQueue } from './mutation-queue';
import { appendMutations, removeMutation, removeNotice } from './queue-transitions';
import type { Replica } from './replica';

const MAX_PREVIEW_CHANGE_COUNT = 3;

export type MutationWriter = {
  /** Resolves once the entry is on disk and visible. Rejects with a `DomainError` when a rule refuses the input. */
  enqueueMutation<Input>(definition: MutationDefinition<Input>, input: Input, replacedId?: string): Promise<void>;
  /** Queues a rejected entry again, as an edit made now. Retrying an overlap confirms the sessions it named. */
  retryMutation(id: string): Promise<void>;
  /** Drops a rejected entry and its dependents. */
  discardMutation(id: string): Promise<void>;
  dismissNotice(id: string): Promise<void>;
};

type MutationWriterOptions = {
  queue: MutationQueue;
  clock: Clock;
  generateId: () => string;
  getReplica: () => Replica;
  getReplicaVersion: () => number;
  getTimeZone: () => string;
  onQueued: () => void;
};

export function createMutationWriter(options: MutationWriterOptions): MutationWriter {
  const { queue, clock, generateId, getReplica, getReplicaVersion, getTimeZone, onQueued } = options;

  function createAttemptFields(): Pick<
    PendingMutation,
    'editedAt' | 'baseVersion' | 'serverErrorCount' | 'confirmedVersion'
  > {
    return { editedAt: clock.getNow(), baseVersion: getReplicaVersion(), serverErrorCount: 0, confirmedVersion: null };
  }

  return {
    async enqueueMutation(definition, input, replacedId) {
      await queue.updateState((state) => {
        const context = { replica: getReplica(), now: clock.getNow(), timeZone: getTimeZone() };
        const changes = computeChanges(definition, input, context);
        if (changes.length === 0) return replacedId ? appendMutations(state, [], replacedId) : state;
        const mutation = {
          id: generateId(),
          type: definition.type,
          input,
          ...summarizeChanges(changes, context.replica),
        };
        return appendMutations(state, [{ ...mutation, ...createAttemptFields() }], replacedId);
      });
      onQueued();
    },
    async retryMutation(id) {
      await queue.updateState((state) => {
        const rejected = state.rejectedMutations.find(({ mutation }) => mutation.id === id);
        if (!rejected) return state;
        const { mutation, error } = rejected;
        const input =
          error.code === 'session_overlap'
            ? confirmOverlaps(mutation.input, error.details.sessionIds as string[])
            : mutation.input;
        return appendMutations(state, [{ ...mutation, input, ...createAttemptFields() }], id);
      });
      onQueued();
    },
    discardMutation: (id) => queue.updateState((state) => removeMutation(state, id)),
    dismissNotice: (id) => queue.updateState((state) => removeNotice(state, id)),
  };
}

function summarizeChanges(
  changes: readonly RowChange[],
  replica: Replica,
): Pick<PendingMutation, 'createdRowIds' | 'editedRowIds' | 'preview'> {
  const edits = changes.filter((change) => change.type !== 'update' || !change.isSideEffect);
  return {
    createdRowIds: changes.flatMap((change) => (change.type === 'insert' ? [change.row.id] : [])),
    editedRowIds: edits.map(getChangedRowId),
    preview: createPreview(edits, replica),
  };
}

/** Leaves out the rows that an insert replaces and the child rows that are deleted before their parent. */
function createPreview(edits: readonly RowChange[], replica: Replica): PendingMutation['preview'] {
  const mainEdit = edits.find(({ type }) => type === 'insert') ?? edits.at(-1);
  const mainEdits = edits.filter(({ type, table }) => type === mainEdit?.type && table === mainEdit.table);
  const changes = mainEdits
    .slice(0, MAX_PREVIEW_CHANGE_COUNT)
    .map((change) => ({ ...change, previousRow: replica.findRow(change.table, getChangedRowId(change)) }));
  return { changes, changeCount: mainEdits.length };
}

function confirmOverlaps(input: unknown, sessionIds: readonly string[]): object {
  const { confirmedOverlapIds = [], ...fields } = input as { confirmedOverlapIds?: string[] };
  return { ...fields, confirmedOverlapIds: Array.from(new Set([...confirmedOverlapIds, ...sessionIds])) };
}
