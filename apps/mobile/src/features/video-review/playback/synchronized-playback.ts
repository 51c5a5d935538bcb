import { alignTimelines, snapToFrame } from '@tutor/domain';
import { createStore } from 'zustand/vanilla';
import type { ClipPlayback, ClipState } from './clip-playback';
import { isAtLastFrame, type Playback, type PlaybackState } from './playback';

// Players report their positions at different instants, so a smaller difference is not evidence of drift.
const MAX_DRIFT_S = 0.25;

export type SynchronizedPlayback = Playback & {
  /** The position at which every clip shows the frame that it was aligned on. */
  alignedAtS: number;
  /** Follows the clips' players until the returned function is called. */
  observeClips(): () => void;
};

/** Plays `clips` together, aligned on the positions at which they are paused now. */
export function createSynchronizedPlayback(clips: readonly ClipPlayback[]): SynchronizedPlayback {
  const listStates = (): ClipState[] => clips.map((clip) => clip.store.getState());
  const { alignedAtS, ...timeline } = alignTimelines(listStates());
  const tracks = clips.map((clip) => ({ clip, offsetS: clip.store.getState().positionS - alignedAtS }));
  const listPositions = (): number[] => tracks.map(({ clip, offsetS }) => clip.store.getState().positionS - offsetS);
  const areClipsLoaded = (): boolean => listStates().every((state) => state.isLoaded);
  const store = createStore<PlaybackState>(() => ({
    ...timeline,
    positionS: alignedAtS,
    rate: Math.min(...listStates().map((state) => state.rate)),
    isPlaying: false,
    isLoaded: areClipsLoaded(),
  }));
  let isSettingPosition = false;

  function setPosition(positionS: number): void {
    isSettingPosition = true;
    for (const { clip, offsetS } of tracks) clip.setPosition(snapToFrame(positionS + offsetS, clip.store.getState()));
    isSettingPosition = false;
    store.setState({ positionS });
  }

  function pausePlayback(): void {
    if (!store.getState().isPlaying) return;
    store.setState({ isPlaying: false });
    for (const clip of clips) clip.pausePlayback();
    setPosition(snapToFrame(Math.min(...listPositions()), timeline));
  }

  function handleClipChange(): void {
    if (isSettingPosition) return;
    store.setState({ isLoaded: areClipsLoaded() });
    if (!store.getState().isPlaying) return;
    if (listStates().some((state) => !state.isPlaying)) return pausePlayback();

    const positionS = Math.max(0, Math.min(...listPositions()));
    const hasDrifted = Math.max(...listPositions()) - positionS > MAX_DRIFT_S;
    const isWaiting = listStates().some((state) => state.isBuffering || !state.isLoaded);
    if (hasDrifted && !isWaiting) setPosition(positionS);
    else store.setState({ positionS });
  }

  return {
    store,
    alignedAtS,
    startPlayback() {
      if (listStates().some(isAtLastFrame)) setPosition(0);
      for (const clip of clips) clip.startPlayback();
      store.setState({ isPlaying: true });
    },
    pausePlayback,
    setPosition,
    setRate(rate) {
      for (const clip of clips) clip.setRate(rate);
      store.setState({ rate });
    },
    setScrubbing(isScrubbing) {
      for (const clip of clips) clip.setScrubbing(isScrubbing);
    },
    observeClips() {
      const unsubscribers = clips.map((clip) => clip.store.subscribe(handleClipChange));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
