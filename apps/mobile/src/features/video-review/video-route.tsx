import type { Video } from '@tutor/domain';
import { Stack, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { DarkThemeScope, NotFoundScreen, Screen, ScreenHeader, Skeleton } from '../../ui';
import { useIsReplicaComplete, useReplica } from '../../workspace';

// From iOS 26 a swipe anywhere goes back by default, which would take over scrubbing. The edge swipe still works.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** Renders `Content` in the dark theme, for the video that the route's `id` names. */
export function VideoRoute({ Content }: { Content: ComponentType<{ video: Video }> }): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const video = useReplica().findRow('videos', id);
  return (
    <DarkThemeScope>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {video ? <Content key={video.id} video={video} /> : <MissingVideoScreen />}
    </DarkThemeScope>
  );
}

function MissingVideoScreen(): ReactElement {
  if (useIsReplicaComplete()) return <NotFoundScreen subject="Video" />;
  return (
    <Screen header={<ScreenHeader />}>
      <Skeleton />
    </Screen>
  );
}
