import { UPLOAD_FAILURE_MESSAGES, type Video } from '@tutor/domain';
import type { Tone } from '../../ui';
import { useIsOnline } from '../../workspace';
import type { LocalVideo } from './local-videos';
import { useLocalVideo } from './video-services';

/** A video's upload in the user's words. An upload that can be cancelled shows its progress in place of a message. */
export type UploadSummary = { label: string; tone: Tone; message?: string; action?: 'cancel' | 'retry' };

export function useUploadSummary(video: Video): UploadSummary {
  const localVideo = useLocalVideo(video.id);
  const isOnline = useIsOnline();
  if (video.uploadStatus === 'ready') return { label: 'Ready', tone: 'primary' };
  return localVideo ? summarizeLocalUpload(video, localVideo, isOnline) : summarizeRemoteUpload(video);
}

function summarizeLocalUpload({ failureReason }: Video, { uploadState }: LocalVideo, isOnline: boolean): UploadSummary {
  if (uploadState === 'failed') {
    const message = failureReason
      ? UPLOAD_FAILURE_MESSAGES[failureReason]
      : "The upload didn't finish. The video is still on this phone.";
    return { label: 'Failed', tone: 'error', message, action: 'retry' };
  }
  if (uploadState === 'cancelled') {
    const message = 'Upload cancelled. The video is only on this phone.';
    return { label: 'Not uploaded', tone: 'warning', message, action: 'retry' };
  }
  if (isOnline) return { label: 'Uploading', tone: 'info', action: 'cancel' };
  return { label: 'Waiting', tone: 'neutral', message: "Saved on this phone until you're back online." };
}

function summarizeRemoteUpload({ failureReason }: Video): UploadSummary {
  if (failureReason) return { label: 'Failed', tone: 'error', message: UPLOAD_FAILURE_MESSAGES[failureReason] };
  return { label: 'Uploading', tone: 'info', message: 'To finish, open the app on the phone that has it.' };
}
