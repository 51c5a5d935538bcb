import type { ComponentType } from 'react';

/** Valid from `onLoad` until `onUnload`. */
export type PlayerControls = {
  /** Also changes the rate of a video that is already playing. */
  startPlayback(rate: number): void;
  pausePlayback(): void;
  getPosition(): number;
  setPosition(positionS: number): void;
  /** Optimises the player for a rapid series of seeks. */
  setScrubbing(isScrubbing: boolean): void;
};

export type FrameFormat = {
  /** Width divided by height as displayed, after the file's rotation is applied. */
  aspectRatio: number;
  frameRate: number | null;
};

export type PlayerListener = {
  onLoad?(controls: PlayerControls, durationS: number): void;
  /** Omit it when the format is known: reading it decodes a frame, which downloads again on Android. */
  onFrameFormat?(format: FrameFormat): void;
  onProgress?(positionS: number): void;
  onBufferingChange?(isBuffering: boolean): void;
  /** The video ended or was paused, possibly by the system, as for a call. */
  onStop?(): void;
  onError?(): void;
  onUnload?(): void;
};

export type VideoPlayerProps = {
  uri: string;
  /** Must keep its identity between renders. */
  listener: PlayerListener;
  isLooping?: boolean;
  isMuted?: boolean;
};

export type PlaybackAdapters = {
  /** Fills its parent and shows the whole frame, centred. It starts paused and has no controls of its own. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
};
