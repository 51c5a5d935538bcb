import { getLocalDate, type Video } from '@tutor/domain';
import { useAccount } from '../../account/account-context';
import { useAdapters } from '../../adapters/adapters-context';
import { useOverlays } from '../../ui';
import { useReplica } from '../../workspace';
import { getVideoFileName } from '../videos/local-videos';
import { fetchSignedUrl } from '../videos/signed-urls';
import { useLocalVideo } from '../videos/video-services';

/** Returns the function that opens the share sheet, or null when neither this phone nor the server has the file. */
export function useShareVideo(video: Video): (() => Promise<void>) | null {
  const { fileSharer, videoFiles } = useAdapters();
  const { client, timeZone } = useAccount();
  const { showSnackbar } = useOverlays();
  const student = useReplica().getRow('students', video.studentId);
  const isLocal = useLocalVideo(video.id) !== undefined;

  if (!isLocal && video.uploadStatus !== 'ready') return null;
  return async () => {
    if (!isLocal) showSnackbar({ message: 'Downloading the video to share it…' });
    // The player's own URL may have expired by now.
    const uri = isLocal
      ? await videoFiles.getFileUri(getVideoFileName(video.id))
      : await fetchSignedUrl(client, video.id, 'download');
    const fileName = `${student.name} ${getLocalDate(video.recordedAt, timeZone)}.mp4`;
    await fileSharer.shareFile({ uri, fileName, mimeType: 'video/mp4' });
  };
}
