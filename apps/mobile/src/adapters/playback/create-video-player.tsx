import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useLayoutEffect, useRef, type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { observePlayer } from './observe-player';
import type { FrameFormat, VideoPlayerProps } from './playback-adapters';

type ReadFrameFormat = (player: VideoPlayer, view: VideoView | null) => Promise<FrameFormat>;

export function createVideoPlayer(readFrameFormat: ReadFrameFormat): ComponentType<VideoPlayerProps> {
  return function ExpoVideoPlayer({ uri, listener, isLooping = false, isMuted = false }): ReactElement {
    const viewRef = useRef<VideoView>(null);
    const player = useVideoPlayer(uri, (newPlayer) => {
      newPlayer.loop = isLooping;
      newPlayer.muted = isMuted;
      // The native defaults of these two differ between iOS and Android.
      newPlayer.preservesPitch = true;
      newPlayer.audioMixingMode = 'auto';
    });
    // The cleanup of a layout effect runs before `useVideoPlayer` releases the player.
    useLayoutEffect(
      () => observePlayer(player, listener, () => readFrameFormat(player, viewRef.current)),
      [player, listener],
    );

    return (
      <VideoView
        ref={viewRef}
        player={player}
        contentFit="contain"
        nativeControls={false}
        playsInline
        // On iOS, Live Text would put its own button on a paused frame.
        allowsVideoFrameAnalysis={false}
        // Android's default SurfaceView ignores the opacity and clipping of screen transitions.
        surfaceType="textureView"
        style={styles.video}
      />
    );
  };
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
