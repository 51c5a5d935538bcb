import { compareStrings, type Message, type MessageLinks, type Session } from '@tutor/domain';
import type { Replica } from '../../sync/replica';

function sortNewestFirst(messages: Message[]): Message[] {
  return messages.sort(
    (left, right) => compareStrings(right.createdAt, left.createdAt) || compareStrings(right.id, left.id),
  );
}

export function listStudentMessages(replica: Replica, studentId: string): Message[] {
  return sortNewestFirst(replica.listRowsByField('messages', 'studentId', studentId));
}

/** A message stays with its student when its session is moved to another one. */
export function listSessionMessages(replica: Replica, session: Session): Message[] {
  const messages = replica.listRowsByField('messages', 'sessionId', session.id);
  return sortNewestFirst(messages.filter(({ studentId }) => studentId === session.studentId));
}

type LinkIds = { studentId: string; sessionId?: string | null; videoId?: string | null };

/** A link is null when its row was deleted or now belongs to another student. */
export function findMessageLinks(replica: Replica, { studentId, sessionId, videoId }: LinkIds): MessageLinks {
  const session = replica.findRow('sessions', sessionId);
  const video = replica.findRow('videos', videoId);
  return {
    session: session?.studentId === studentId ? session : null,
    video: video?.studentId === studentId ? video : null,
  };
}
