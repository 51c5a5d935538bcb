import type { ErrorBody, Instant, OverwrittenEdit, Row, RowChange } from '@tutor/domain';
import type { ApiRequest } from '../api/http-client';
import type { Replica } from './replica';

export type MutationContext = { replica: Replica; now: Instant; timeZone: string };

/** One kind of edit. `Input` must survive JSON, because it is stored in the queue. */
export type MutationDefinition<Input> = {
  /** Stored with each queue entry, so a released `type` and its input can change only with a queue migration. */
  type: string;
  /** Another type that the same editor saves. An entry of this type can replace a rejected entry of that type. */
  alternativeType?: string;
  /** Names the edit to the user, such as "New session". */
  label: string;
  getRequest(input: Input): Pick<ApiRequest, 'method' | 'path' | 'body'>;
  /** Calls the domain transition that the server also calls. A `DomainError` refuses the edit. */
  getChanges(input: Input, context: MutationContext): RowChange[];
  /** The editor in which the user can correct a rejected input. It reads the input with `useRejectedInput`. */
  getEditorPath?(input: Input): string;
};

/** `previousRow` names the edited row after the replica no longer has it. */
export type PreviewChange = RowChange & { previousRow: Row | null };

export type PendingMutation = {
  /** Also the request's `Idempotency-Key`. */
  id: string;
  type: string;
  input: unknown;
  editedAt: Instant;
  baseVersion: number;
  createdRowIds: string[];
  /** The rows that the user created, edited or deleted, without side effects. */
  editedRowIds: string[];
  /** The first changes as they were when the user saved, for showing the edit's content. */
  preview: { changes: PreviewChange[]; changeCount: number };
  /** What the user saw in each updated field before the edit. A stored entry may lack it. */
  previousFieldsByRowId?: Record<string, Record<string, unknown>>;
  serverErrorCount: number;
  /** The version at which the server committed the entry. It stays queued until the stored replica reaches it. */
  confirmedVersion: number | null;
};

export type RejectedMutation = { mutation: PendingMutation; error: ErrorBody; dependents: PendingMutation[] };

export type SyncNotice = { id: string } & (
  { type: 'overwritten'; mutation: PendingMutation; overwrittenEdits: OverwrittenEdit[] } | { type: 'reloaded' }
);

export type QueueState = {
  pendingMutations: PendingMutation[];
  rejectedMutations: RejectedMutation[];
  notices: SyncNotice[];
};
