import type { Student, Video } from '@tutor/domain';
import VideoIcon from 'lucide-react-native/icons/video';
import { useMemo, useState } from 'react';
import { Button, EmptyState, Row, Skeleton, Text } from '../../ui';
import { useIsOnline, useIsReplicaComplete, useReplica } from '../../workspace';
import type { ProfileTab } from '../students/profile-list';
import { listStudentVideos } from './selectors';
import { UnsavedRecordingBanners } from './unsaved-recording-banners';
import { OFFLINE_UPLOAD_MESSAGE, UploadButton } from './upload-button';
import { VideoActionsSheet } from './video-actions-sheet';
import { openRecorder } from './video-navigation';
import { VideoRow } from './video-row';

export function useStudentVideosTab(student: Student): ProfileTab<Video> {
  const replica = useReplica();
  const isOnline = useIsOnline();
  const isReplicaComplete = useIsReplicaComplete();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedVideo = replica.findRow('videos', selectedId);
  const videos = useMemo(() => listStudentVideos(replica, student.id), [replica, student.id]);

  return {
    toolbar: (
      <>
        <Row>
          <Button compact grow icon={VideoIcon} label="Record" onPress={() => openRecorder(student.id)} />
          <UploadButton grow studentId={student.id} />
        </Row>
        {!isOnline && (
          <Text variant="secondary" color="onSurfaceVariant" align="center">
            {OFFLINE_UPLOAD_MESSAGE}
          </Text>
        )}
        <UnsavedRecordingBanners studentId={student.id} />
      </>
    ),
    items: videos,
    getKey: (video) => video.id,
    renderItem: (video) => <VideoRow video={video} showsStudent={false} onOpenActions={setSelectedId} />,
    emptyState: isReplicaComplete ? (
      <EmptyState
        icon={VideoIcon}
        title="No videos yet"
        message="Record a clip during a session, then watch it together in slow motion."
      />
    ) : (
      <Skeleton rowCount={3} />
    ),
    sheet: selectedVideo && <VideoActionsSheet video={selectedVideo} onClose={() => setSelectedId(null)} />,
  };
}
