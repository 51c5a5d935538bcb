import { describeDrawing, type Annotation } from '@tutor/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isPausedAtPosition, type Playback, type PlaybackState } from '../playback/playback';
import { useLayoutSize } from '../use-layout-size';
import { DrawingLayer } from './drawing-layer';

type SavedDrawingsProps = { playback: Playback; annotations: readonly Annotation[] };

/** Covers the player with the drawings of the frame that it is paused on. */
export function SavedDrawings({ playback, annotations }: SavedDrawingsProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const drawings = useStore(
    playback.store,
    useShallow((state: PlaybackState) =>
      annotations
        .filter(({ atSeconds }) => state.isLoaded && isPausedAtPosition(state, atSeconds))
        .flatMap(({ drawing }) => drawing ?? []),
    ),
  );
  return (
    <View onLayout={handleLayout} style={[StyleSheet.absoluteFill, styles.container]}>
      {drawings.map((drawing, index) => (
        <View key={index} accessible role="img" aria-label={describeDrawing(drawing)} style={StyleSheet.absoluteFill}>
          <DrawingLayer drawing={drawing} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });
