import fs from 'node:fs/promises';
import path from 'node:path';
import { getThumbnailStorageKey, getVideoStorageKey } from '@tutor/domain';
import type { Services } from '../../services';
import { listVideosByIds, type VideoReference } from './repository';

/** Runs `task` while no other request or job, in any process, can change the video's file. */
export function runWithVideoFile<Result>(
  { config, uploadLocker }: Services,
  { professionalId, videoId }: VideoReference,
  task: (filePath: string) => Promise<Result>,
): Promise<Result> {
  const storageKey = getVideoStorageKey(professionalId, videoId);
  return uploadLocker.runWithLock(storageKey, () => task(path.join(config.mediaDirectory, storageKey)));
}

export async function createFileIfMissing(filePath: string): Promise<void> {
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  await fs.appendFile(filePath, '');
}

/** A missing file has size 0. */
export async function getFileSizeBytes(filePath: string): Promise<number> {
  try {
    return (await fs.stat(filePath)).size;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return 0;
    throw error;
  }
}

export async function flushFile(filePath: string): Promise<void> {
  const file = await fs.open(filePath, 'r+');
  await file.sync().finally(() => file.close());
}

/** Does nothing when a video with the same id has been created since the deletion. */
export function deleteVideoFiles(services: Services, reference: VideoReference): Promise<void> {
  const { config, database } = services;
  const { professionalId, videoId } = reference;
  return runWithVideoFile(services, reference, async (filePath) => {
    const [video] = await listVideosByIds({ database, professionalId }, [videoId]);
    if (video) return;
    await fs.rm(filePath, { force: true });
    await fs.rm(path.join(config.mediaDirectory, getThumbnailStorageKey(professionalId, videoId)), { force: true });
  });
}
