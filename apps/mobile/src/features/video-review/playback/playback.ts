import { addFrames, snapToFrame, type Timeline } from '@tutor/domain';
import type { StoreApi } from 'zustand/vanilla';

export type PlaybackState = Timeline & { positionS: number; rate: number; isPlaying: boolean; isLoaded: boolean };

/** What the scrubber and the transport controls operate: one clip, or several that play together. */
export type Playback<State extends PlaybackState = PlaybackState> = {
  store: Omit<StoreApi<State>, 'setState'>;
  /** Restarts from the beginning when at the last frame. */
  startPlayback(): void;
  pausePlayback(): void;
  setPosition(positionS: number): void;
  setRate(rate: number): void;
  setScrubbing(isScrubbing: boolean): void;
};

export function togglePlayback(playback: Playback): void {
  const { isPlaying, isLoaded } = playback.store.getState();
  if (isPlaying) playback.pausePlayback();
  else if (isLoaded) playback.startPlayback();
}

export function pauseAtPosition(playback: Playback, positionS: number): void {
  playback.pausePlayback();
  playback.setPosition(positionS);
}

/** Pauses, then moves by `frameCount` frames. A negative `frameCount` moves backward. */
export function stepFrames(playback: Playback, frameCount: number): void {
  playback.pausePlayback();
  const state = playback.store.getState();
  playback.setPosition(addFrames(state.positionS, frameCount, state));
}

export function isAtLastFrame(state: PlaybackState): boolean {
  return state.positionS >= snapToFrame(state.durationS, state);
}

export function isPausedAtPosition(state: PlaybackState, positionS: number): boolean {
  return !state.isPlaying && snapToFrame(positionS, state) === snapToFrame(state.positionS, state);
}
