import type { Video } from '@tutor/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Column, createThemedStyles, RADII, Row, Text, useOverlays } from '../../ui';
import { useUploadSummary } from './upload-summary';
import { useVideoServices } from './video-services';

/** The progress of an upload with Cancel, or why it stopped with Retry. */
export function VideoUploadStatus({ video }: { video: Video }): ReactElement {
  const { localVideos } = useVideoServices();
  const { runAction } = useOverlays();
  const { tone, message, action } = useUploadSummary(video);
  const cancelUpload = (): void => runAction(() => localVideos.setUploadState(video.id, 'cancelled'));
  const retryUpload = (): void => runAction(() => localVideos.setUploadState(video.id, 'queued'));

  return (
    <Row gap="md">
      <Column grow gap="sm">
        {action === 'cancel' ? (
          <UploadProgress video={video} />
        ) : (
          <Text variant="secondary" color={tone === 'error' ? 'error' : 'onSurfaceVariant'}>
            {message}
          </Text>
        )}
      </Column>
      {action === 'cancel' && (
        <Button compact variant="neutral" label="Cancel" accessibilityLabel="Cancel upload" onPress={cancelUpload} />
      )}
      {action === 'retry' && (
        <Button compact variant="tonal" label="Retry" accessibilityLabel="Retry upload" onPress={retryUpload} />
      )}
    </Row>
  );
}

function UploadProgress({ video }: { video: Video }): ReactElement {
  const styles = useStyles();
  const { progressStore } = useVideoServices().uploadManager;
  const percent = useStore(progressStore, (progress) =>
    Math.floor(((progress[video.id] ?? 0) / video.sizeBytes) * 100),
  );
  return (
    <>
      <Text variant="secondary" color="onSurfaceVariant">
        {`${percent}% of ${formatMegabytes(video.sizeBytes)} uploaded`}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label="Upload progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </>
  );
}

function formatMegabytes(sizeBytes: number): string {
  const megabytes = Math.max(sizeBytes / 1_000_000, 0.1);
  return `${megabytes.toFixed(megabytes < 10 ? 1 : 0)} MB`;
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: RADII.full, backgroundColor: colors.outlineVariant },
  fill: { height: 6, minWidth: 6, borderRadius: RADII.full, backgroundColor: colors.primary },
}));
