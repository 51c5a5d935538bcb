import type { Student } from '@tutor/domain';
import VideoIcon from 'lucide-react-native/icons/video';
import { useMemo, type ReactElement } from 'react';
import { Button, Column, EmptyState, Row, Text } from '../../ui';
import { useIsOnline, useReplica } from '../../workspace';
import { listStudentVideos } from './selectors';
import { UnsavedRecordingBanners } from './unsaved-recording-banners';
import { OFFLINE_UPLOAD_MESSAGE, UploadButton } from './upload-button';
import { VideoList } from './video-list';
import { openRecorder } from './video-navigation';

type StudentVideosTabProps = {
  student: Student;
  /** The top part of the profile, which scrolls with the list. */
  header: ReactElement;
};

export function StudentVideosTab({ student, header }: StudentVideosTabProps): ReactElement {
  const replica = useReplica();
  const isOnline = useIsOnline();
  const videos = useMemo(() => listStudentVideos(replica, student.id), [replica, student.id]);

  return (
    <VideoList
      videos={videos}
      header={
        <Column gap="md">
          {header}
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
        </Column>
      }
      emptyState={
        <EmptyState
          icon={VideoIcon}
          title="No videos yet"
          message="Record a clip during a session, then watch it together in slow motion."
        />
      }
    />
  );
}
