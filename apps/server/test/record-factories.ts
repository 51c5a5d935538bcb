import { randomUUID } from 'node:crypto';
import { createSession, createStudent, postOrThrow } from './factories';

export async function buildRecordBody(client, fields = {}) {
  return {
    id: randomUUID(),
    sessionId: fields.sessionId ?? (await createSession(client)).id,
    summary: 'Contact point is earlier.',
    private: false,
    ...fields,
  };
}

export async function createRecord(client, fields) {
  return postOrThrow(client, '/v1/session-records', await buildRecordBody(client, fields));
}

export async function buildMessageBody(client, fields = {}) {
  return {
    id: randomUUID(),
    studentId: fields.studentId ?? (await createStudent(client)).id,
    kind: 'note',
    body: 'Switched to a lighter racket.',
    ...fields,
  };
}

export async function createMessage(client, fields) {
  return postOrThrow(client, '/v1/messages', await buildMessageBody(client, fields));
}
