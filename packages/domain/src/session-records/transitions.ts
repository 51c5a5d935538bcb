import { deleteRow, insertRow, updateRow, type RowChange } from '../sync';
import type { Instant } from '../time';
import type { CreateSessionRecordInput, SessionRecord, UpdateSessionRecordInput } from './session-record';

export function createSessionRecord({ input, now }: { input: CreateSessionRecordInput; now: Instant }): RowChange[] {
  return insertRow('sessionRecords', {
    id: input.id,
    sessionId: input.sessionId,
    summary: input.summary,
    goals: input.goals ?? null,
    nextSteps: input.nextSteps ?? null,
    private: input.private,
    createdAt: now,
  });
}

type UpdateSessionRecordParameters = { record: SessionRecord; input: UpdateSessionRecordInput };

export function updateSessionRecord({ record, input }: UpdateSessionRecordParameters): RowChange[] {
  return updateRow('sessionRecords', record, input);
}

export function deleteSessionRecord({ record }: { record: SessionRecord }): RowChange[] {
  return deleteRow('sessionRecords', record.id);
}
