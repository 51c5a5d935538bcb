import { getChangedFields, type ErrorBody, type OverwrittenEdit, type WriteResponse } from '@tutor/domain';
import type { PendingMutation, QueueState } from './mutation';

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

export function listUnsentMutations(state: QueueState): PendingMutation[] {
  return state.pendingMutations.filter(({ confirmedVersion }) => confirmedVersion === null);
}

export function hasConfirmedMutation(state: QueueState): boolean {
  return state.pendingMutations.some(({ confirmedVersion }) => confirmedVersion !== null);
}

/** When `mutations` replace a rejected entry, that entry's dependents follow them back into the queue. */
export function appendMutations(
  state: QueueState,
  mutations: readonly PendingMutation[],
  replacedId?: string,
): QueueState {
  const replaced = state.rejectedMutations.find((rejected) => rejected.mutation.id === replacedId);
  return {
    ...state,
    pendingMutations: [...state.pendingMutations, ...mutations, ...(replaced?.dependents ?? [])],
    rejectedMutations: state.rejectedMutations.filter((rejected) => rejected !== replaced),
  };
}

export function updateMutation(state: QueueState, id: string, fields: Partial<PendingMutation>): QueueState {
  const pendingMutations = state.pendingMutations.map((entry) => (entry.id === id ? { ...entry, ...fields } : entry));
  return { ...state, pendingMutations };
}

/** The server detects a conflict per row. A value that the user saw when editing is not another device's change. */
function omitSeenValues(edits: readonly OverwrittenEdit[], mutation: PendingMutation): OverwrittenEdit[] {
  return edits.flatMap((edit) => {
    const overwrittenFields = getChangedFields(mutation.previousFieldsByRowId?.[edit.id] ?? {}, edit.overwrittenFields);
    return Object.keys(overwrittenFields).length > 0 ? [{ ...edit, overwrittenFields }] : [];
  });
}

export function confirmMutation(state: QueueState, mutation: PendingMutation, response: WriteResponse): QueueState {
  const nextState = updateMutation(state, mutation.id, { confirmedVersion: response.version });
  const overwrittenEdits = omitSeenValues(response.overwrittenEdits ?? [], mutation);
  if (overwrittenEdits.length === 0) return nextState;
  return {
    ...nextState,
    notices: [
      ...removeNotice(state, mutation.id).notices,
      { id: mutation.id, type: 'overwritten', mutation, overwrittenEdits },
    ],
  };
}

export function removeMutation(state: QueueState, id: string): QueueState {
  return {
    ...state,
    pendingMutations: state.pendingMutations.filter((mutation) => mutation.id !== id),
    rejectedMutations: state.rejectedMutations.filter(({ mutation }) => mutation.id !== id),
  };
}

/** Moves `mutation` out of the queue, with every entry that refers to a row that it or another dependent creates. */
export function rejectMutation(state: QueueState, mutation: PendingMutation, error: ErrorBody): QueueState {
  const missingRowIds = new Set(mutation.createdRowIds);
  const pendingMutations: PendingMutation[] = [];
  const dependents: PendingMutation[] = [];
  for (const entry of state.pendingMutations.filter(({ id }) => id !== mutation.id)) {
    if (entry.confirmedVersion === null && listReferencedIds(entry).some((id) => missingRowIds.has(id))) {
      dependents.push(entry);
      for (const id of entry.createdRowIds) missingRowIds.add(id);
    } else {
      pendingMutations.push(entry);
    }
  }
  return {
    ...state,
    pendingMutations,
    rejectedMutations: [...state.rejectedMutations, { mutation, error, dependents }],
  };
}

function listReferencedIds({ input }: PendingMutation): string[] {
  // A booking does not depend on the sessions that it was allowed to overlap.
  const inputText = JSON.stringify(input, (key, value: unknown) => (key === 'confirmedOverlapIds' ? undefined : value));
  return inputText.match(UUID_PATTERN) ?? [];
}

export function isIncludedInVersion({ confirmedVersion }: PendingMutation, version: number): boolean {
  return confirmedVersion !== null && confirmedVersion <= version;
}

export function removeIncludedMutations(state: QueueState, storedVersion: number): QueueState {
  const pendingMutations = state.pendingMutations.filter((mutation) => !isIncludedInVersion(mutation, storedVersion));
  return pendingMutations.length === state.pendingMutations.length ? state : { ...state, pendingMutations };
}

/** After a database restore the server may have lost confirmed entries, so they are sent again. */
export function resetAfterRestore(state: QueueState): QueueState {
  return {
    ...state,
    pendingMutations: state.pendingMutations.map((mutation) => ({ ...mutation, confirmedVersion: null })),
    notices: [...removeNotice(state, 'reloaded').notices, { id: 'reloaded', type: 'reloaded' }],
  };
}

export function removeNotice(state: QueueState, id: string): QueueState {
  return { ...state, notices: state.notices.filter((notice) => notice.id !== id) };
}
