import type { Instant } from '@tutor/domain';
import { router } from 'expo-router';
import { useAccount } from '../../account/account-context';
import { useAdapters } from '../../adapters/adapters-context';
import type { VideoClip } from '../../adapters/video/video-adapters';
import { useOverlays } from '../../ui';
import { useEnqueueMutation } from '../../workspace';
import { extractThumbnail } from './local-thumbnails';
import { getThumbnailFileName, getVideoFileName } from './local-videos';
import { createVideoMutation } from './mutations';
import { useVideoServices } from './video-services';

type NewVideo = { id: string; studentId: string; recordedAt: Instant; clip: VideoClip };

/** The returned function stores the clip and its thumbnail and creates the row, which starts the upload. */
export function useSaveVideo(): (video: NewVideo) => Promise<void> {
  const adapters = useAdapters();
  const professionalId = useAccount().professional.id;
  const enqueueMutation = useEnqueueMutation();
  const { localVideos, uploadManager } = useVideoServices();
  const { showSnackbar } = useOverlays();
  const { videoFiles } = adapters;

  async function storeVideo({ clip, ...fields }: NewVideo): Promise<void> {
    const { id } = fields;
    const { uri, durationS, sizeBytes } = clip;
    const thumbnailUri = await extractThumbnail(adapters, clip);
    await localVideos.addVideo(fields);
    // The file is already in place for a recording, and when a failed save is retried.
    const isStored = (await videoFiles.getFileSizeBytes(getVideoFileName(id))) > 0;
    if (!isStored) await videoFiles.importFile(uri, getVideoFileName(id));
    if (thumbnailUri) await videoFiles.importFile(thumbnailUri, getThumbnailFileName(id));
    await enqueueMutation(createVideoMutation, { ...fields, durationS, sizeBytes, professionalId });
  }

  return async (video) => {
    const { id } = video;
    const releaseFile = uploadManager.retainFile(id);
    await storeVideo(video).finally(releaseFile);
    showSnackbar({ message: 'Video saved', action: { label: 'Review', onPress: () => router.push(`/videos/${id}`) } });
  };
}
