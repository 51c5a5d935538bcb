import { formatCount, type Video } from '@tutor/domain';
import type { Replica } from '../../sync/replica';
import { useOverlays } from '../../ui';
import { useEnqueueMutation, useReplica } from '../../workspace';
import { deleteVideoMutation } from './mutations';
import { useVideoServices } from './video-services';

/** The returned function requests a confirmation. `onConfirm` runs before the video leaves the replica. */
export function useDeleteVideo(): (video: Video, onConfirm?: () => void) => Promise<void> {
  const replica = useReplica();
  const enqueueMutation = useEnqueueMutation();
  const { localVideos, uploadManager } = useVideoServices();
  const { requestConfirmation, showSnackbar } = useOverlays();

  async function deleteRowAndFiles(id: string): Promise<void> {
    await enqueueMutation(deleteVideoMutation, { id });
    await localVideos.deleteVideo(id);
  }

  return async ({ id }, onConfirm) => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this video?',
      message: `${describeDeletedContent(replica, id)} will be deleted from all your devices. This can't be undone.`,
      confirmLabel: 'Delete video',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onConfirm?.();
    const releaseFile = uploadManager.retainFile(id);
    await deleteRowAndFiles(id).finally(releaseFile);
    showSnackbar({ message: 'Video deleted' });
  };
}

function describeDeletedContent(replica: Replica, videoId: string): string {
  const noteCount = replica.listRowsByField('annotations', 'videoId', videoId).length;
  const analysisCount = replica.listRowsByField('analyses', 'videoId', videoId).length;
  const countTexts = [
    ...(noteCount > 0 ? [formatCount(noteCount, 'note')] : []),
    ...(analysisCount > 0 ? [formatCount(analysisCount, 'analysis', 'analyses')] : []),
  ];
  return countTexts.length > 0 ? `The video, with its ${countTexts.join(' and ')},` : 'The video';
}
