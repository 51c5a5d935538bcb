import { useEffect } from 'react';

/** A player whose position changes only through its controls and `advanceTo`. */
export class FakePlayer {
  positionS = 0;
  rate = 1;
  isPlaying = false;
  isScrubbing = false;

  constructor(listener, uri) {
    this.listener = listener;
    this.uri = uri;
  }

  startPlayback(rate) {
    this.rate = rate;
    this.isPlaying = true;
  }

  pausePlayback() {
    this.isPlaying = false;
  }

  getPosition() {
    return this.positionS;
  }

  setPosition(positionS) {
    this.positionS = positionS;
  }

  setScrubbing(isScrubbing) {
    this.isScrubbing = isScrubbing;
  }

  finishLoading({ durationS = 30, aspectRatio = 16 / 9, frameRate = 30 } = {}) {
    this.listener.onLoad?.(this, durationS);
    this.listener.onFrameFormat?.({ aspectRatio, frameRate });
  }

  advanceTo(positionS) {
    this.positionS = positionS;
    this.listener.onProgress?.(positionS);
  }

  emitError() {
    this.listener.onError?.();
  }
}

export function createFakePlaybackAdapters() {
  const playback = {
    /** The mounted players, oldest first. */
    players: [],
    /** Replace it to delay or fail the loading of a source. */
    loadPlayer: (player) => player.finishLoading(),
  };

  function FakeVideoPlayer({ uri, listener }) {
    useEffect(() => {
      const player = new FakePlayer(listener, uri);
      playback.players.push(player);
      playback.loadPlayer(player);
      return () => {
        playback.players.splice(playback.players.indexOf(player), 1);
        listener.onUnload?.();
      };
    }, [uri, listener]);
    return null;
  }

  return { playback, VideoPlayer: FakeVideoPlayer };
}
