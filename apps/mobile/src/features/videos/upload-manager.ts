import type { Video } from '@tutor/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SyncEngine } from '../../sync/sync-engine';
import { createSyncScheduler } from '../../sync/sync-scheduler';
import { cacheLocalThumbnail } from './local-thumbnails';
import type { LocalVideo, LocalVideos } from './local-videos';
import { isTransientError } from './upload-errors';
import { uploadVideo, type UploadServices } from './upload-video';

/** Counts attempts without progress. A transient error is not counted and is retried without limit. */
const MAX_FAILURE_COUNT = 3;

export type UploadManager = {
  /** The bytes that the server has, by video id. */
  progressStore: StoreApi<Record<string, number>>;
  /** The number of unreleased `retainFile` calls, by video id. */
  retainCountStore: StoreApi<Record<string, number>>;
  /**
   * Marks the video's file as in use until the returned function is called. Meanwhile it is neither deleted after its
   * upload nor listed as an unsaved recording.
   */
  retainFile(videoId: string): () => void;
  /** Returns the function that stops the uploads. */
  startUploads(): () => void;
};

type UploadManagerOptions = UploadServices & { localVideos: LocalVideos; syncEngine: SyncEngine };

/** Uploads the queued local videos one at a time while online, and deletes each file once its video is ready. */
export function createUploadManager(options: UploadManagerOptions): UploadManager {
  const { adapters, localVideos, syncEngine } = options;
  const progressStore = createStore<Record<string, number>>(() => ({}));
  const retainCountStore = createStore<Record<string, number>>(() => ({}));
  const failureCountsById = new Map<string, number>();
  let activeUpload: { videoId: string; abortController: AbortController } | null = null;
  let isStarted = false;

  function findVideo(id: string | undefined): Video | null {
    return syncEngine.replicaStore.getState().replica.findRow('videos', id);
  }

  function listLocalIds(isIncluded: (video: Video, localVideo: LocalVideo) => boolean): string[] {
    return localVideos.store.getState().videos.flatMap((localVideo) => {
      const video = findVideo(localVideo.id);
      return isStarted && video && isIncluded(video, localVideo) ? [video.id] : [];
    });
  }

  function listIdsToUpload(): string[] {
    if (!syncEngine.statusStore.getState().isOnline) return [];
    return listLocalIds(({ uploadStatus }, { uploadState }) => uploadStatus !== 'ready' && uploadState === 'queued');
  }

  function listIdsToDelete(): string[] {
    return listLocalIds(({ id, uploadStatus }) => uploadStatus === 'ready' && !retainCountStore.getState()[id]);
  }

  function recordProgress(videoId: string, uploadedBytes: number): void {
    if (uploadedBytes > (progressStore.getState()[videoId] ?? 0)) failureCountsById.delete(videoId);
    progressStore.setState({ [videoId]: uploadedBytes });
  }

  async function failUpload(videoId: string): Promise<void> {
    failureCountsById.delete(videoId);
    await localVideos.setUploadState(videoId, 'failed');
  }

  /** Rejects when the attempt must be repeated after a backoff. */
  async function attemptUpload(video: Video): Promise<void> {
    const videoId = video.id;
    activeUpload = { videoId, abortController: new AbortController() };
    const { signal } = activeUpload.abortController;
    try {
      await uploadVideo(options, { video, signal, onProgress: (byteCount) => recordProgress(videoId, byteCount) });
      await syncEngine.runSync();
      if (findVideo(videoId)?.uploadStatus !== 'ready') await failUpload(videoId);
    } catch (error) {
      if (signal.aborted) return;
      if (isTransientError(error)) throw error;
      const failureCount = (failureCountsById.get(videoId) ?? 0) + 1;
      failureCountsById.set(videoId, failureCount);
      if (failureCount < MAX_FAILURE_COUNT) throw error;
      await failUpload(videoId);
    } finally {
      activeUpload = null;
    }
  }

  async function runCycle(): Promise<void> {
    await localVideos.loadVideos();
    for (;;) {
      for (const id of listIdsToDelete()) {
        // The server has the thumbnail too, so a cache that refuses it must not keep the file.
        await cacheLocalThumbnail(adapters, id).catch(() => undefined);
        await localVideos.deleteVideo(id);
      }
      if (listIdsToUpload().length === 0) return;
      // The video's row, and perhaps its student, can still be in the mutation queue.
      await syncEngine.runSync();
      const video = findVideo(listIdsToUpload()[0]);
      if (video) await attemptUpload(video);
    }
  }

  function startUploads(): () => void {
    const scheduler = createSyncScheduler(runCycle);
    let previousWorkKey = '';

    function handleChange(): void {
      const idsToUpload = listIdsToUpload();
      if (activeUpload && !idsToUpload.includes(activeUpload.videoId)) activeUpload.abortController.abort();
      // An unrelated change must not end a backoff early.
      const workKey = JSON.stringify([idsToUpload, listIdsToDelete()]);
      if (workKey !== previousWorkKey) scheduler.requestSync();
      previousWorkKey = workKey;
    }

    const stores = [localVideos.store, retainCountStore, syncEngine.replicaStore, syncEngine.statusStore];
    const subscriptions = stores.map((store) => store.subscribe(handleChange));
    isStarted = true;
    handleChange();
    return () => {
      isStarted = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      scheduler.stopScheduling();
      activeUpload?.abortController.abort();
    };
  }

  function retainFile(videoId: string): () => void {
    retainCountStore.setState((counts) => ({ [videoId]: (counts[videoId] ?? 0) + 1 }));
    return () => retainCountStore.setState((counts) => ({ [videoId]: (counts[videoId] ?? 1) - 1 }));
  }

  return { progressStore, retainCountStore, retainFile, startUploads };
}
