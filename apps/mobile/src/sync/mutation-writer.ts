import type { Clock } from '../adapters/core/core-adapters';
import type { MutationDefinition, PendingMutation } from './mutation';
import { computeChanges } from './mutation-changes';
import type { MutationQueue } from './mutation-queue';
import { summarizeChanges } from './mutation-summary';
import { appendMutations, removeMutation, removeNotice } from './queue-transitions';
import type { Replica } from './replica';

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

function confirmOverlaps(input: unknown, sessionIds: readonly string[]): object {
  const { confirmedOverlapIds = [], ...fields } = input as { confirmedOverlapIds?: string[] };
  return { ...fields, confirmedOverlapIds: Array.from(new Set([...confirmedOverlapIds, ...sessionIds])) };
}
