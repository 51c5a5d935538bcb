import { formatRelativeInstant, formatVideoDuration } from '@tutor/domain';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { listStudentVideos } from '../videos/selectors';
import { LinkPickerSheet, type LinkPickerProps } from './link-picker-sheet';

export function VideoPickerSheet({ studentId, ...pickerProps }: LinkPickerProps): ReactElement {
  const display = useDisplay();
  const videos = listStudentVideos(useReplica(), studentId);

  return (
    <LinkPickerSheet
      {...pickerProps}
      title="Choose a video"
      icon={Video}
      rows={videos}
      describeRow={({ recordedAt, durationS }) => ({
        title: formatRelativeInstant(recordedAt, display),
        subtitle: `${formatVideoDuration(durationS)} long`,
      })}
      emptyState={
        <EmptyState
          icon={Video}
          tone="neutral"
          title="No videos yet"
          message="Videos you record or upload for this student appear here."
        />
      }
    />
  );
}
