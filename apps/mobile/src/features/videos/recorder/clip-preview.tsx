import { useState, type ReactElement } from 'react';
import { useAdapters } from '../../../adapters/adapters-context';
import type { PlayerListener } from '../../../adapters/playback/playback-adapters';
import { useForegroundEffect } from '../../../react/use-foreground-effect';
import { Column } from '../../../ui';

const AUTOPLAY_LISTENER: PlayerListener = { onLoad: (controls) => controls.startPlayback(1) };

/** Plays `uri` in a loop and fills its parent. */
export function ClipPreview({ uri }: { uri: string }): ReactElement {
  const { VideoPlayer } = useAdapters();
  const [restartCount, setRestartCount] = useState(0);
  // A player pauses when the app enters the background, and the preview has no play button.
  useForegroundEffect(() => setRestartCount(restartCount + 1));
  return (
    <Column grow accessible role="img" aria-label="Video preview">
      <VideoPlayer key={restartCount} uri={uri} listener={AUTOPLAY_LISTENER} isLooping />
    </Column>
  );
}
