import VideoIcon from 'lucide-react-native/icons/video';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ChoiceChip,
  Column,
  EmptyState,
  FloatingButton,
  NoMatchesState,
  Row,
  Screen,
  SearchField,
  SPACING,
  TabHeader,
} from '../../ui';
import { useReplica } from '../../workspace';
import { SyncBanner } from '../sync-status/sync-banner';
import { listVideos, type VideoOrder } from './selectors';
import { UnsavedRecordingBanners } from './unsaved-recording-banners';
import { OFFLINE_UPLOAD_MESSAGE, UploadButton } from './upload-button';
import { VideoList } from './video-list';
import { openRecorder } from './video-navigation';

export function VideosScreen(): ReactElement {
  const replica = useReplica();
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<VideoOrder>('date');
  const videos = useMemo(() => listVideos(replica, order, query), [replica, order, query]);
  const hasVideos = replica.countRows('videos') > 0;
  const uploadButton = (
    <View style={styles.headerAction}>
      <UploadButton />
    </View>
  );

  return (
    <Screen scrollable={false} header={<TabHeader title="Videos" actions={uploadButton} />}>
      <VideoList
        // Recycled rows would keep their previous order in the accessibility tree.
        key={order}
        videos={videos}
        order={order}
        header={
          <Column gap="sm">
            <SyncBanner offlineMessage={OFFLINE_UPLOAD_MESSAGE} />
            <UnsavedRecordingBanners />
            {hasVideos && (
              <>
                <SearchField label="Search by student" initialQuery={query} onChange={setQuery} />
                <Row wrap>
                  <ChoiceChip label="By date" selected={order === 'date'} onPress={() => setOrder('date')} />
                  <ChoiceChip label="By student" selected={order === 'student'} onPress={() => setOrder('student')} />
                </Row>
              </>
            )}
          </Column>
        }
        emptyState={<VideosEmptyState hasVideos={hasVideos} />}
      />
      <FloatingButton icon={VideoIcon} label="Record" onPress={openRecorder} />
    </Screen>
  );
}

function VideosEmptyState({ hasVideos }: { hasVideos: boolean }): ReactElement {
  if (hasVideos) {
    const message = 'Try another spelling of the name.';
    return <NoMatchesState title="No matching videos" message={message} />;
  }
  return (
    <EmptyState
      icon={VideoIcon}
      title="No videos yet"
      message="Record a clip, then slow it down, draw on it and compare it with an earlier one."
    >
      <Button compact label="Record a video" onPress={openRecorder} />
    </EmptyState>
  );
}

// Aligns the button's filled edge with the screen's margin.
const styles = StyleSheet.create({ headerAction: { paddingRight: 10, paddingVertical: SPACING.sm } });
