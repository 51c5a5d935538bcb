import { createLocalVideos, type LocalVideoAdapters } from './local-videos';

/** Counts the videos and unsaved recordings whose file is still on this phone. */
export async function countUnsentVideos(adapters: LocalVideoAdapters, professionalId: string): Promise<number> {
  return (await createLocalVideos(adapters, professionalId).loadVideos()).length;
}

export async function discardUnsentVideos(adapters: LocalVideoAdapters, professionalId: string): Promise<void> {
  const localVideos = createLocalVideos(adapters, professionalId);
  for (const { id } of await localVideos.loadVideos()) await localVideos.deleteVideo(id);
}
