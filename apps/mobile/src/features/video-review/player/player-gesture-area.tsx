import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import { stepFrames, togglePlayback, type Playback } from '../playback/playback';

const DRAG_DISTANCE_PER_FRAME = 8;
const BACK_SWIPE_EDGE_WIDTH = 32;

/** Covers the picture. A tap plays or pauses, and a sideways drag moves frame by frame. */
export function PlayerGestureArea({ playback }: { playback: Playback }): ReactElement {
  const gesture = useMemo(() => createPlayerGesture(playback), [playback]);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

function createPlayerGesture(playback: Playback): ComposedGesture {
  const countFrames = (distance: number): number => Math.round(distance / DRAG_DISTANCE_PER_FRAME);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .hitSlop({ left: -BACK_SWIPE_EDGE_WIDTH })
    .activeOffsetX([-DRAG_DISTANCE_PER_FRAME, DRAG_DISTANCE_PER_FRAME])
    .onStart(() => {
      playback.pausePlayback();
      playback.setScrubbing(true);
    })
    .onChange(({ translationX, changeX }) => {
      const frameCount = countFrames(translationX) - countFrames(translationX - changeX);
      if (frameCount !== 0) stepFrames(playback, frameCount);
    })
    .onEnd(() => playback.setScrubbing(false));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => togglePlayback(playback));
  return Gesture.Race(drag, tap);
}
