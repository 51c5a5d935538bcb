import { formatLocalDate, getLocalDate, type Video } from '@tutor/domain';
import { useState, type ReactElement } from 'react';
import { CardList, Skeleton } from '../../ui';
import { useDisplay, useIsReplicaComplete, usePullToRefresh, useReplica } from '../../workspace';
import type { VideoOrder } from './selectors';
import { VideoActionsSheet } from './video-actions-sheet';
import { VideoRow } from './video-row';

type VideoListProps = {
  videos: readonly Video[];
  order: VideoOrder;
  header: ReactElement;
  emptyState: ReactElement;
};

export function VideoList({ videos, order, header, emptyState }: VideoListProps): ReactElement {
  const replica = useReplica();
  const { timeZone, today } = useDisplay();
  const pullToRefresh = usePullToRefresh();
  const isReplicaComplete = useIsReplicaComplete();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedVideo = replica.findRow('videos', selectedId);

  function getSectionTitle({ studentId, recordedAt }: Video): string {
    if (order === 'student') return replica.getRow('students', studentId).name;
    const date = getLocalDate(recordedAt, timeZone);
    return date === today ? 'Today' : formatLocalDate(date, 'MMMM YYYY');
  }

  return (
    <>
      <CardList
        {...pullToRefresh}
        items={videos}
        getKey={(video) => video.id}
        getSectionTitle={getSectionTitle}
        renderItem={(video) => <VideoRow video={video} showsStudent={order === 'date'} onOpenActions={setSelectedId} />}
        header={header}
        emptyState={isReplicaComplete ? emptyState : <Skeleton rowCount={3} />}
      />
      {selectedVideo && <VideoActionsSheet video={selectedVideo} onClose={() => setSelectedId(null)} />}
    </>
  );
}
