import type { Video } from '@tutor/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useAdapters } from '../../../adapters/adapters-context';
import { createClipPlayback, type ClipPlayback } from './clip-playback';

/** Pauses when another screen covers this one. `video.id` must not change while the caller is mounted. */
export function useClipPlayback(video: Video): ClipPlayback {
  const { clock } = useAdapters();
  const [playback] = useState(() => createClipPlayback(video, clock));
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) playback.pausePlayback();
  }, [isFocused, playback]);
  return playback;
}
