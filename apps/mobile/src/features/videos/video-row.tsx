import {
  formatCount,
  formatRelativeDate,
  formatTime,
  formatVideoDuration,
  getLocalDateTime,
  type Video,
} from '@tutor/domain';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, IconButton, MIN_TOUCH_SIZE, Row, SPACING, StatusChip, Text, Touchable } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { SyncMark } from '../sync-status/sync-mark';
import { useUploadSummary } from './upload-summary';
import { VideoThumbnail } from './video-thumbnail';
import { VideoUploadStatus } from './video-upload-status';

type VideoRowProps = {
  video: Video;
  /** False where the screen or the section already names the student. */
  showsStudent: boolean;
  onOpenActions: (videoId: string) => void;
};

export const VideoRow = memo(function VideoRow({ video, showsStudent, onOpenActions }: VideoRowProps): ReactElement {
  const replica = useReplica();
  const display = useDisplay();
  const { label, tone } = useUploadSummary(video);
  const { name } = replica.getRow('students', video.studentId);
  const { date, time } = getLocalDateTime(video.recordedAt, display.timeZone);
  const dayText = formatRelativeDate(date, display.today);
  const timeText = formatTime(time, display);
  const dateText = `${dayText}, ${timeText}`;
  const analysisCount = replica.listRowsByField('analyses', 'videoId', video.id).length;
  const analysisText = analysisCount > 0 ? formatCount(analysisCount, 'analysis', 'analyses') : 'No analyses';

  return (
    <>
      <Touchable
        aria-label={[name, dateText, formatVideoDuration(video.durationS), label, analysisText].join(', ')}
        onPress={() => router.push(`/videos/${video.id}`)}
        onLongPress={() => onOpenActions(video.id)}
        style={styles.row}
      >
        <VideoThumbnail video={video} />
        <Column grow gap="sm">
          <View>
            <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
              {showsStudent ? name : dayText}
            </Text>
            <Text variant="secondary" color="onSurfaceVariant">
              {showsStudent ? dateText : timeText}
            </Text>
          </View>
          <Row wrap>
            <StatusChip label={label} tone={tone} />
            <Text variant="secondary" color="onSurfaceVariant">
              {analysisText}
            </Text>
            <SyncMark rowId={video.id} />
          </Row>
        </Column>
      </Touchable>
      <View style={styles.actions}>
        <IconButton
          icon={Ellipsis}
          label="Video options"
          color="onSurfaceVariant"
          onPress={() => onOpenActions(video.id)}
        />
      </View>
      {video.uploadStatus !== 'ready' && (
        <View style={styles.uploadStatus}>
          <VideoUploadStatus video={video} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  title: { paddingRight: MIN_TOUCH_SIZE - SPACING.lg },
  actions: { position: 'absolute', top: SPACING.xxs, right: SPACING.xxs },
  uploadStatus: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
