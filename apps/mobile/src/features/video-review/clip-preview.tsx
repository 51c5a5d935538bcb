import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import type { PlayerListener } from '../../adapters/playback/playback-adapters';
import { Column } from '../../ui';

const AUTOPLAY_LISTENER: PlayerListener = { onLoad: (controls) => controls.startPlayback(1) };

/** Plays `uri` in a loop and fills its parent. */
export function ClipPreview({ uri }: { uri: string }): ReactElement {
  const { VideoPlayer } = useAdapters();
  return (
    <Column grow accessible role="img" aria-label="Video preview">
      <VideoPlayer key={uri} uri={uri} listener={AUTOPLAY_LISTENER} isLooping />
    </Column>
  );
}
