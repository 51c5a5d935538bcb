import { formatCount, formatInstantTime, formatRelativeDate, getLocalDate, type Video } from '@tutor/domain';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactElement } from 'react';
import { Button, CardList, EmptyState, ListRow, Screen, ScreenHeader } from '../../../ui';
import { useDisplay, usePullToRefresh, useReplica } from '../../../workspace';
import { listStudentVideos } from '../../videos/selectors';
import { openRecorder } from '../../videos/video-navigation';
import { VideoThumbnail } from '../../videos/video-thumbnail';
import { listAnnotations } from '../selectors';

type SecondVideoPickerProps = { firstVideo: Video; onSelect: (videoId: string) => void };

export function SecondVideoPicker({ firstVideo, onSelect }: SecondVideoPickerProps): ReactElement {
  const replica = useReplica();
  const display = useDisplay();
  const student = replica.getRow('students', firstVideo.studentId);

  function describeVideo({ id, recordedAt }: Video): string {
    return `${formatInstantTime(recordedAt, display)} · ${formatCount(listAnnotations(replica, id).length, 'note')}`;
  }

  return (
    <Screen scrollable={false} header={<ScreenHeader title="Compare" />}>
      <CardList
        items={listStudentVideos(replica, student.id).filter(({ id }) => id !== firstVideo.id)}
        getKey={(video) => video.id}
        getSectionTitle={() => `Choose a second video of ${student.name}`}
        renderItem={(video) => (
          <ListRow
            leading={<VideoThumbnail video={video} />}
            title={formatRelativeDate(getLocalDate(video.recordedAt, display.timeZone), display.today)}
            subtitle={describeVideo(video)}
            onPress={() => onSelect(video.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon={Columns2}
            title="Nothing to compare yet"
            message={`Add a second video of ${student.name} to play the two together.`}
          >
            <Button compact variant="tonal" label="Record a video" onPress={() => openRecorder(student.id)} />
          </EmptyState>
        }
        {...usePullToRefresh()}
      />
    </Screen>
  );
}
