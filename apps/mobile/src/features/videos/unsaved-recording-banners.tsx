import { formatRelativeInstant } from '@tutor/domain';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../ui';
import { useDisplay, useIsReplicaComplete, useReplica } from '../../workspace';
import { openUnsavedRecording } from './video-navigation';
import { useVideoServices } from './video-services';

/** One banner for each file on this phone that has no video, as after the app was closed during a recording. */
export function UnsavedRecordingBanners({ studentId }: { studentId?: string }): ReactElement[] {
  const replica = useReplica();
  const display = useDisplay();
  const isReplicaComplete = useIsReplicaComplete();
  const { localVideos, uploadManager } = useVideoServices();
  const { videos } = useStore(localVideos.store);
  const retainCounts = useStore(uploadManager.retainCountStore);

  return videos
    .filter((video) => isReplicaComplete && !replica.findRow('videos', video.id) && !retainCounts[video.id])
    .filter((video) => studentId === undefined || video.studentId === studentId)
    .map(({ id, recordedAt }) => (
      <Banner
        key={id}
        icon={Clapperboard}
        tone="warning"
        title="Unsaved recording."
        message={formatRelativeInstant(recordedAt, display)}
        onPress={() => openUnsavedRecording(id)}
      />
    ));
}
