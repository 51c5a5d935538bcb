import type { Video } from '@tutor/domain';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useIsOnline } from '../../../workspace';
import { useVideoSource } from '../../videos/use-video-source';
import type { ClipPlayback } from './clip-playback';

type SourceProblem = 'notUploaded' | 'uploadFailed' | 'offline' | 'failed';

type PlayerSource = {
  uri: string | null;
  /** Changes whenever a new player must load `uri`. */
  playerKey: string;
  problem: SourceProblem | null;
};

/** Supplies the video's file or signed URL, and renews it when `playback` asks or the connection returns. */
export function usePlayerSource(video: Video, playback: ClipPlayback): PlayerSource {
  const { uri, isLocal, isLoading, renewSource } = useVideoSource(video);
  const isOnline = useIsOnline();
  const sourceStatus = useStore(playback.store, (state) => state.sourceStatus);
  const renewalCount = useStore(playback.store, (state) => state.renewalCount);
  const isLoaded = useStore(playback.store, (state) => state.isLoaded);

  const runRenewal = useEffectEvent(() => void renewSource().then(playback.completeRenewal));
  useEffect(() => {
    if (sourceStatus === 'renewing') runRenewal();
  }, [sourceStatus]);
  useEffect(() => {
    if (isOnline && playback.store.getState().sourceStatus === 'failed') playback.requestRenewal();
  }, [isOnline, playback]);

  function findProblem(): SourceProblem | null {
    if (isLoaded) return null;
    if (!isLocal && video.uploadStatus === 'uploading') return 'notUploaded';
    if (!isLocal && video.uploadStatus === 'failed') return 'uploadFailed';
    if (!isLocal && !isOnline) return 'offline';
    const hasNoSource = uri === null && !isLoading && sourceStatus !== 'renewing';
    return sourceStatus === 'failed' || hasNoSource ? 'failed' : null;
  }

  const problem = findProblem();
  // Otherwise the video would start by itself whenever the connection returned.
  useEffect(() => {
    if (problem !== null) playback.pausePlayback();
  }, [problem, playback]);

  return { uri, playerKey: `${renewalCount} ${uri}`, problem };
}
