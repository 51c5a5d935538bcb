import { randomUUID } from 'node:crypto';
import type { Route } from '../../src/http/route';
import { TEST_PASSWORD } from '../test-server';

/** Every free-text field of a sample has this value, so a test can search for it. */
export const USER_TEXT = 'Confidential wording';
export const SAMPLE_EMAIL = 'confidential@example.com';

type SampleRows = { ids: Record<string, string>; date: string; freeStart: string };
type Sample = { id?: string; query?: string; body?: object };

export function getRouteName({ method, path }: Route) {
  return `${method} ${path}`;
}

/** A valid request, with every optional field, for each route that takes an input. */
function buildSamples({ ids, date, freeStart: startsAt }: SampleRows): Record<string, Sample> {
  const { studentId, packageId, sessionId, videoId } = ids;
  const id = randomUUID();
  const text = USER_TEXT;
  const email = SAMPLE_EMAIL;
  const password = TEST_PASSWORD;
  const contacts = { email, phone: text, guardianName: text, guardianEmail: email, guardianPhone: text };
  const student = { name: text, level: text, goals: text, notes: text, ...contacts };
  const terms = {
    name: text,
    totalSessions: 8,
    startsOn: date,
    validityDays: 30,
    price: '90.00',
    currency: 'USD',
    initialUsedSessions: 1,
  };
  const confirmation = { confirmedOverlapIds: [id] };
  const details = { studentId, packageId, durationMin: 45, type: text, location: text, ...confirmation };
  const payment = { amount: '10.00', paidOn: date, method: 'card' };
  const record = { summary: text, goals: text, nextSteps: text, private: true };
  const message = { kind: 'plan', body: text, sessionId, videoId };
  const drawing = { aspectRatio: 1.5, shapes: [{ type: 'line', points: [0, 1].map((x) => ({ x, y: 0.5 })) }] };
  const annotation = { atSeconds: 2, text, drawing };
  const hours = { startTime: '03:00', endTime: '04:00' };

  return {
    'POST /v1/auth/sign-up-code': { body: { email } },
    'POST /v1/auth/sign-up': { body: { email, code: '123456', password, name: text, timezone: 'UTC' } },
    'POST /v1/auth/sign-in': { body: { email, password } },
    'POST /v1/auth/refresh': { body: { refreshToken: text } },
    'POST /v1/auth/sign-out': { body: { refreshToken: text } },
    'POST /v1/auth/forgot-password': { body: { email } },
    'GET /reset-password': { query: '?token=unknown' },
    'POST /reset-password': { body: { token: text, password } },
    'GET /v1/calendars/:token/sessions.ics': {},
    'PATCH /v1/me': { body: { name: text, bio: text, disciplines: [text], sessionTypes: [text], timezone: 'UTC' } },
    'PUT /v1/me/push-token': { body: { token: `ExponentPushToken[${id}]` } },
    'POST /v1/me/deletion-request': { body: { password } },
    'GET /v1/sync': { query: '?cursor=' },
    'POST /v1/students': { body: { id, ...student } },
    'PATCH /v1/students/:id': { id: studentId, body: { ...student, status: 'active' } },
    'POST /v1/student-imports': { body: { students: [{ id, ...student, status: 'active' }] } },
    'POST /v1/packages': { body: { id, studentId, ...terms, movedSessionIds: [sessionId] } },
    'PATCH /v1/packages/:id': { id: packageId, body: terms },
    'POST /v1/packages/:id/cancel': { id: packageId },
    'POST /v1/payments': { body: { id, packageId, ...payment, currency: 'USD' } },
    'PATCH /v1/payments/:id': { id: ids.paymentId, body: payment },
    'DELETE /v1/payments/:id': { id: ids.paymentId },
    'POST /v1/sessions': { body: { id, startsAt, ...details } },
    'PATCH /v1/sessions/:id': { id: sessionId, body: { startsAt, ...details } },
    'POST /v1/sessions/:id/complete': { id: sessionId, body: confirmation },
    'POST /v1/sessions/:id/no-show': { id: sessionId, body: { ...confirmation, consumeCredit: true } },
    'POST /v1/sessions/:id/cancel': { id: sessionId, body: { reason: text, consumeCredit: true } },
    'POST /v1/sessions/:id/reopen': { id: sessionId, body: confirmation },
    'POST /v1/sessions/cancel': { body: { sessionIds: [sessionId], reason: text } },
    'POST /v1/sessions/reopen': { body: { sessionIds: [sessionId], ...confirmation } },
    'POST /v1/session-series': { body: { seriesId: id, occurrences: [{ id, startsAt }], ...details } },
    'PATCH /v1/session-series/:id': {
      id: ids.seriesId,
      body: { occurrences: [{ id: sessionId, startsAt }], ...details },
    },
    'POST /v1/availability-slots': { body: { slots: [{ id, weekday: 1, ...hours }] } },
    'PATCH /v1/availability-slots/:id': { id: ids.slotId, body: hours },
    'DELETE /v1/availability-slots/:id': { id: ids.slotId },
    'POST /v1/availability-exceptions': {
      body: { ids: [id], startDate: date, endDate: date, allDay: false, ...hours, replacedIds: [ids.exceptionId] },
    },
    'POST /v1/availability-exceptions/delete': { body: { ids: [ids.exceptionId] } },
    'POST /v1/session-records': { body: { id, sessionId, ...record } },
    'PATCH /v1/session-records/:id': { id: ids.recordId, body: record },
    'DELETE /v1/session-records/:id': { id: ids.recordId },
    'POST /v1/messages': { body: { id, studentId, ...message } },
    'PATCH /v1/messages/:id': { id: ids.messageId, body: message },
    'DELETE /v1/messages/:id': { id: ids.messageId },
    'POST /v1/notifications/read': { body: { notificationIds: [ids.notificationId] } },
    'POST /v1/assistant/turns': { body: { content: text, contextStudentId: studentId, contextSessionId: sessionId } },
    'GET /v1/assistant/turns': { query: `?cursor=${ids.turnId}` },
    'POST /v1/videos': { body: { id, studentId, sizeBytes: 1_000, durationS: 30, recordedAt: startsAt } },
    'PATCH /v1/videos/:id': { id: videoId, body: { studentId } },
    'DELETE /v1/videos/:id': { id: videoId },
    'POST /v1/videos/:id/upload-url': { id: ids.uploadingVideoId },
    'POST /v1/videos/:id/download-url': { id: videoId },
    'POST /v1/videos/:id/thumbnail-upload-url': { id: videoId },
    'POST /v1/videos/thumbnail-urls': { body: { ids: [videoId] } },
    'POST /v1/annotations': { body: { id, videoId, ...annotation } },
    'PATCH /v1/annotations/:id': { id: ids.annotationId, body: annotation },
    'DELETE /v1/annotations/:id': { id: ids.annotationId },
    'POST /v1/analyses': { body: { id, videoId, title: text, summary: text, createdAt: startsAt } },
    'PATCH /v1/analyses/:id': { id: ids.analysisId, body: { title: text, summary: text } },
    'DELETE /v1/analyses/:id': { id: ids.analysisId },
  };
}

/** Throws for a route that takes an input and has no sample, so a new route cannot be left out of the tests. */
export function buildSampleRequest(route: Route, rows: SampleRows) {
  const sample = buildSamples(rows)[getRouteName(route)];
  if (!sample && (route.params || route.query || route.body)) {
    throw new Error(`buildSamples has no entry for ${getRouteName(route)}`);
  }
  const { id = '', query = '', body } = sample ?? {};
  return { method: route.method, path: `${route.path.replace(':id', id)}${query}`, body };
}
