import { createInvalidInputError } from '../domain-error';
import type { Session } from '../sessions';
import { deleteRow, insertRow, updateRow, type RowChange } from '../sync';
import type { Instant } from '../time';
import type { Video } from '../videos';
import type { CreateMessageInput, Message, UpdateMessageInput } from './message';

/** The rows that `sessionId` and `videoId` refer to. */
export type MessageLinks = { session: Session | null; video: Video | null };

type CreateMessageParameters = { input: CreateMessageInput; links: MessageLinks; now: Instant };

export function createMessage({ input, links, now }: CreateMessageParameters): RowChange[] {
  assertLinksBelongToStudent(links, input.studentId);
  return insertRow('messages', {
    id: input.id,
    studentId: input.studentId,
    kind: input.kind,
    body: input.body,
    sessionId: input.sessionId ?? null,
    videoId: input.videoId ?? null,
    createdAt: now,
  });
}

type UpdateMessageParameters = {
  message: Message;
  input: UpdateMessageInput;
  /** Only the links that `input` sets. */
  links: MessageLinks;
};

export function updateMessage({ message, input, links }: UpdateMessageParameters): RowChange[] {
  assertLinksBelongToStudent(links, message.studentId);
  return updateRow('messages', message, input);
}

export function deleteMessage({ message }: { message: Message }): RowChange[] {
  return deleteRow('messages', message.id);
}

function assertLinksBelongToStudent({ session, video }: MessageLinks, studentId: string): void {
  for (const [field, row] of Object.entries({ sessionId: session, videoId: video })) {
    if (row && row.studentId !== studentId) {
      throw createInvalidInputError(field, `must belong to student ${studentId}, received ${row.id}`);
    }
  }
}
