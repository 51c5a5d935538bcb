import type { Instant } from '@tutor/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { Adapters } from '../../adapters/adapters';
import { createPersistedStore } from '../../sync/persisted-store';
import { getAccountStorageKey } from '../../sync/storage-keys';

const FORMAT_VERSION = 1;

/** A video whose file is on this phone. While the replica has no video with its `id`, it is an unsaved recording. */
export type LocalVideo = {
  id: string;
  /** The student that the recorder was opened for. */
  studentId: string | null;
  recordedAt: Instant;
  /** Only a `queued` video is uploaded. The other two wait for Retry. */
  uploadState: 'queued' | 'cancelled' | 'failed';
};

export type LocalVideos = {
  store: StoreApi<{ videos: LocalVideo[] }>;
  loadVideos(): Promise<LocalVideo[]>;
  /** Call it before writing the file, so that a crash cannot leave a file that nothing lists. */
  addVideo(video: Omit<LocalVideo, 'uploadState'>): Promise<void>;
  setUploadState(id: string, uploadState: LocalVideo['uploadState']): Promise<void>;
  /** Also deletes its files. */
  deleteVideo(id: string): Promise<void>;
};

export type LocalVideoAdapters = Pick<Adapters, 'storage' | 'videoFiles'>;

export function getVideoFileName(videoId: string): string {
  return `${videoId}.mp4`;
}

export function getThumbnailFileName(videoId: string): string {
  return `${videoId}.jpg`;
}

export function createLocalVideos({ storage, videoFiles }: LocalVideoAdapters, professionalId: string): LocalVideos {
  const { store, loadState, updateState } = createPersistedStore<{ videos: LocalVideo[] }>({
    storage,
    key: getAccountStorageKey(professionalId, 'local-videos'),
    formatVersion: FORMAT_VERSION,
    emptyState: { videos: [] },
  });

  return {
    store,
    loadVideos: async () => (await loadState()).videos,
    addVideo: (video) =>
      updateState(({ videos }) => ({
        videos: [...videos.filter(({ id }) => id !== video.id), { ...video, uploadState: 'queued' }],
      })),
    setUploadState: (id, uploadState) =>
      updateState(({ videos }) => ({
        videos: videos.map((video) => (video.id === id ? { ...video, uploadState } : video)),
      })),
    async deleteVideo(id) {
      await videoFiles.deleteFile(getVideoFileName(id));
      await videoFiles.deleteFile(getThumbnailFileName(id));
      await updateState(({ videos }) => ({ videos: videos.filter((video) => video.id !== id) }));
    },
  };
}
