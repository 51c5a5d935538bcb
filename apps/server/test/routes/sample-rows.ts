import { randomUUID } from 'node:crypto';
import { addMinutes } from '@tutor/domain';
import type { Services } from '../../src/services';
import { createPackage, createStudent, postOrThrow } from '../factories';
import {
  createVideo,
  fetchSignedUrl,
  LANDSCAPE_CLIP,
  readFixture,
  sendBytes,
  uploadThumbnail,
} from '../fixtures/video-fixtures';
import type { TestClient } from '../http-client';

/** Creates one row of each kind, with its sessions on `date`, and returns their ids. */
export async function createSampleRows({ database }: Services, client: TestClient, date = '2027-01-20') {
  const createRow = async (path: string, buildBody: (id: string) => object) => {
    const id = randomUUID();
    await postOrThrow(client, path, buildBody(id));
    return id;
  };
  const startsAt = `${date}T01:00:00.000Z`;
  const { id: studentId } = await createStudent(client);
  const { id: packageId } = await createPackage(client, { studentId });
  const { id: videoId } = await createVideo(client, { studentId });
  await sendBytes(await fetchSignedUrl(client, { id: videoId }, 'upload'), readFixture(LANDSCAPE_CLIP));
  await uploadThumbnail(client, { id: videoId });
  const seriesId = randomUUID();
  const details = { seriesId, studentId, packageId, durationMin: 60, type: 'Private lesson' };
  const sessionId = await createRow('/v1/session-series', (id) => ({ ...details, occurrences: [{ id, startsAt }] }));
  const turnResponse = await client.post('/v1/assistant/turns', { content: 'Hello' });

  const ids = {
    studentId,
    packageId,
    videoId,
    seriesId,
    sessionId,
    notificationId: (
      await database.selectFrom('notifications').select('id').where('targetId', '=', videoId).executeTakeFirstOrThrow()
    ).id,
    turnId: turnResponse.body.userTurn.id,
    uploadingVideoId: await createRow('/v1/videos', (id) => ({
      id,
      studentId,
      sizeBytes: 9,
      durationS: 9,
      recordedAt: startsAt,
    })),
    paymentId: await createRow('/v1/payments', (id) => ({
      id,
      packageId,
      amount: '5.00',
      paidOn: date,
      method: 'cash',
    })),
    recordId: await createRow('/v1/session-records', (id) => ({ id, sessionId, summary: 'Serve', private: false })),
    messageId: await createRow('/v1/messages', (id) => ({ id, studentId, kind: 'note', body: 'Serve' })),
    annotationId: await createRow('/v1/annotations', (id) => ({ id, videoId, atSeconds: 1, text: 'Toss' })),
    analysisId: await createRow('/v1/analyses', (id) => ({ id, videoId, title: 'Serve', summary: 'Toss' })),
    slotId: await createRow('/v1/availability-slots', (id) => ({
      slots: [{ id, weekday: 0, startTime: '01:00', endTime: '02:00' }],
    })),
    exceptionId: await createRow('/v1/availability-exceptions', (id) => ({
      ids: [id],
      startDate: date,
      endDate: date,
      allDay: true,
    })),
  };
  return { ids, date, freeStart: addMinutes(startsAt, 120) };
}
