import { useStore } from 'zustand';
import { createRequiredContext } from '../../react/create-required-context';
import type { LocalVideo, LocalVideos } from './local-videos';
import type { LoadThumbnailUrl } from './signed-urls';
import type { UploadManager } from './upload-manager';

type VideoServices = { localVideos: LocalVideos; uploadManager: UploadManager; loadThumbnailUrl: LoadThumbnailUrl };

export const [VideoServicesContext, useVideoServices] = createRequiredContext<VideoServices>('VideoServicesContext');

/** Undefined when the video's file is not on this phone. */
export function useLocalVideo(videoId: string | undefined): LocalVideo | undefined {
  return useStore(useVideoServices().localVideos.store, ({ videos }) => videos.find(({ id }) => id === videoId));
}
