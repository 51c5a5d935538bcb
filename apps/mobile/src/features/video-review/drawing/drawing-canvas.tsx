import {
  convertToFramePoint,
  endStroke,
  fitFrame,
  moveStroke,
  startStroke,
  type Point,
  type Size,
} from '@tutor/domain';
import { useNavigation } from 'expo-router';
import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useLayoutSize } from '../use-layout-size';
import { DrawingLayer } from './drawing-layer';
import type { DrawingState, DrawingStore } from './drawing-store';

const LABEL = 'Drawing area';

/** Covers the player and turns touches into shapes. */
export function DrawingCanvas({ store }: { store: DrawingStore }): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const drawing = useStore(store);
  const gesture = useMemo(() => createStrokeGesture(store, size).withTestId(LABEL), [store, size]);
  useDisabledBackSwipe();
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={LABEL} onLayout={handleLayout} style={StyleSheet.absoluteFill}>
        <DrawingLayer drawing={drawing} size={size} handles={listHandles(drawing)} />
      </View>
    </GestureDetector>
  );
}

/** Only the lines or angles of the selected tool can be adjusted. */
function listHandles({ shapes, shapeType }: DrawingState): Point[] {
  if (shapeType === 'freehand') return [];
  return shapes.filter(({ type }) => type === shapeType).flatMap(({ points }) => points);
}

/** On iOS a stroke that starts at the screen's left edge would otherwise go back. */
function useDisabledBackSwipe(): void {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
}

function createStrokeGesture({ getState, setState }: DrawingStore, size: Size): PanGesture {
  const frame = fitFrame(size, getState().aspectRatio);
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((touch) =>
      setState((draft) => startStroke(draft, draft.shapeType, convertToFramePoint(touch, frame), frame)),
    )
    .onUpdate((touch) => setState((draft) => moveStroke(draft, convertToFramePoint(touch, frame), frame)))
    .onFinalize(() => setState(endStroke));
}
