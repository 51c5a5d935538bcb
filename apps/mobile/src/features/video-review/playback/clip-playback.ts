import { clampNumber, snapToFrame, type Video } from '@tutor/domain';
import { createStore } from 'zustand/vanilla';
import type { Clock } from '../../../adapters/core/core-adapters';
import type { FrameFormat, PlayerControls, PlayerListener } from '../../../adapters/playback/playback-adapters';
import { isAtLastFrame, type Playback, type PlaybackState } from './playback';
import { createRenewalPolicy } from './renewal-policy';

const DEFAULT_FRAME_RATE = 30;
// On iOS, a URL that expires during playback can leave the player buffering without an error.
const BUFFERING_TIMEOUT_MS = 8_000;

export type ClipState = PlaybackState & {
  aspectRatio: number | null;
  isBuffering: boolean;
  sourceStatus: 'usable' | 'renewing' | 'failed';
  renewalCount: number;
};

export type ClipPlayback = Playback<ClipState> & {
  listener: PlayerListener;
  /** Sets `sourceStatus` to `renewing`. The owner of the source then calls `completeRenewal`. */
  requestRenewal(): void;
  completeRenewal(): void;
};

/**
 * Holds the position, rate and play state apart from the player. They are restored into each player that loads, and
 * the position can be set without any player, so that notes can be added offline.
 */
export function createClipPlayback(video: Video, clock: Clock): ClipPlayback {
  const store = createStore<ClipState>(() => ({
    positionS: 0,
    durationS: video.durationS,
    frameRate: video.frameRate ?? DEFAULT_FRAME_RATE,
    aspectRatio: video.width && video.height ? video.width / video.height : null,
    rate: 1,
    isPlaying: false,
    isLoaded: false,
    isBuffering: false,
    sourceStatus: 'usable',
    renewalCount: 0,
  }));
  const { getState, setState } = store;
  const renewalPolicy = createRenewalPolicy(clock);
  let controls: PlayerControls | null = null;
  let bufferingTimer: ReturnType<typeof setTimeout> | undefined;

  function setPosition(requestedPositionS: number): void {
    const positionS = clampNumber(requestedPositionS, 0, getState().durationS);
    controls?.setPosition(positionS);
    setState({ positionS });
  }

  function startPlayback(): void {
    if (isAtLastFrame(getState())) setPosition(0);
    controls?.startPlayback(getState().rate);
    setState({ isPlaying: true });
  }

  /** Pauses exactly on a frame, so that a note added now returns to the same picture. */
  function pausePlayback(): void {
    if (!getState().isPlaying) return;
    controls?.pausePlayback();
    setPosition(snapToFrame(controls?.getPosition() ?? getState().positionS, getState()));
    setState({ isPlaying: false });
  }

  function detachPlayer(): void {
    clearTimeout(bufferingTimer);
    controls = null;
    setState({ isLoaded: false, isBuffering: false });
  }

  function requestRenewal(): void {
    renewalPolicy.recordRenewal();
    controls?.pausePlayback();
    detachPlayer();
    setState({ sourceStatus: 'renewing' });
  }

  function markFailed(): void {
    detachPlayer();
    setState({ sourceStatus: 'failed', isPlaying: false });
  }

  function setFrameFormat({ aspectRatio, frameRate }: FrameFormat): void {
    setState({ aspectRatio, frameRate: frameRate ?? DEFAULT_FRAME_RATE });
  }

  const listener: PlayerListener = {
    onLoad(loadedControls, durationS) {
      controls = loadedControls;
      renewalPolicy.recordLoad();
      // Notes are validated against the row's duration, so the timeline never exceeds it.
      setState({ isLoaded: true, sourceStatus: 'usable', durationS: Math.min(durationS || Infinity, video.durationS) });
      setPosition(getState().positionS);
      if (getState().isPlaying) startPlayback();
    },
    // The row has the format once the server has measured the file.
    onFrameFormat: video.frameRate === null ? setFrameFormat : undefined,
    onProgress(positionS) {
      if (controls && getState().isPlaying) setState({ positionS: Math.min(positionS, getState().durationS) });
    },
    onBufferingChange(isBuffering) {
      clearTimeout(bufferingTimer);
      setState({ isBuffering });
      if (isBuffering && renewalPolicy.canRenew()) bufferingTimer = setTimeout(requestRenewal, BUFFERING_TIMEOUT_MS);
    },
    onStop() {
      if (controls) pausePlayback();
    },
    onError() {
      if (renewalPolicy.canRenew()) requestRenewal();
      else if (getState().sourceStatus !== 'renewing') markFailed();
    },
    onUnload: detachPlayer,
  };

  return {
    store,
    listener,
    startPlayback,
    pausePlayback,
    setPosition,
    setRate(rate) {
      setState({ rate });
      if (getState().isPlaying) controls?.startPlayback(rate);
    },
    setScrubbing(isScrubbing) {
      controls?.setScrubbing(isScrubbing);
      // A scrubbing player can skip a seek, so the last position is set again.
      if (!isScrubbing) controls?.setPosition(getState().positionS);
    },
    requestRenewal,
    completeRenewal: () => setState({ sourceStatus: 'usable', renewalCount: getState().renewalCount + 1 }),
  };
}
