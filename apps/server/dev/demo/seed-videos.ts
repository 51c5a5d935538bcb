import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import * as domain from '@tutor/domain';
import { saveChanges } from '../../src/database/save-changes';
import type { WriteTransaction } from '../../src/database/write-transaction';
import { inspectVideoFile } from '../../src/features/videos/inspect-video-file';
import type { Services } from '../../src/services';
import { getDemoStudentId } from './demo-students';
import { DEMO_VIDEOS, type DemoVideo } from './demo-videos';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../test/fixtures');

export async function seedVideos(services: Services, transaction: WriteTransaction): Promise<void> {
  for (const demoVideo of DEMO_VIDEOS) await seedVideo(services, transaction, demoVideo);
}

async function seedVideo({ config }: Services, transaction: WriteTransaction, demoVideo: DemoVideo): Promise<void> {
  const { professionalId, now, timeZone } = transaction;
  const videoId = randomUUID();
  const storageKey = domain.getVideoStorageKey(professionalId, videoId);
  const thumbnailKey = domain.getThumbnailStorageKey(professionalId, videoId);
  const fixturePath = path.join(FIXTURE_DIRECTORY, demoVideo.fixtureName);

  function getPastInstant(daysAgo: number, time: domain.LocalTime): domain.Instant {
    return domain.getInstant(domain.addDays(domain.getLocalDate(now, timeZone), -daysAgo), time, timeZone);
  }

  const inspection = await inspectVideoFile(`${fixturePath}.mp4`);
  if ('problem' in inspection) throw new Error(`${fixturePath}.mp4 was refused as ${inspection.problem}`);
  await fs.cp(`${fixturePath}.mp4`, path.join(config.mediaDirectory, storageKey));
  await fs.cp(`${fixturePath}.jpg`, path.join(config.mediaDirectory, thumbnailKey));

  await saveChanges(transaction, [
    ...domain.insertRow('videos', {
      ...inspection.metadata,
      id: videoId,
      studentId: getDemoStudentId(demoVideo.studentName),
      storageKey,
      durationS: Math.round(inspection.metadata.durationS),
      uploadStatus: 'ready',
      failureReason: null,
      hasThumbnail: true,
      recordedAt: getPastInstant(demoVideo.daysAgo, demoVideo.time),
    }),
    ...demoVideo.annotations.flatMap((annotation) =>
      domain.insertRow('annotations', { drawing: null, ...annotation, id: randomUUID(), videoId }),
    ),
    ...demoVideo.analyses.flatMap(({ daysAgo, ...content }) =>
      domain.insertRow('analyses', {
        ...content,
        id: randomUUID(),
        videoId,
        createdAt: getPastInstant(daysAgo, '19:30'),
      }),
    ),
  ]);
}
