import { formatVideoDuration, formatPrecisePosition, snapToFrame } from '@tutor/domain';
import { useMemo, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { COMPACT_MAX_FONT_SCALE, createThemedStyles, RADII, Row, SPACING, Text } from '../../../ui';
import { pauseAtPosition, stepFrames, type Playback } from '../playback/playback';
import { useLayoutSize } from '../use-layout-size';

const THUMB_SIZE = 16;
const MARKER_SIZE = 6;
const MARKER_SNAP_DISTANCE = 10;
const MIN_DRAG_DISTANCE = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Marker = { atSeconds: number };
type ScrubberProps = { playback: Playback; label: string; markers: readonly Marker[] };

export function Scrubber({ playback, label, markers }: ScrubberProps): ReactElement {
  const styles = useStyles();
  const durationS = useStore(playback.store, (state) => state.durationS);
  const [{ width }, handleLayout] = useLayoutSize();
  const gesture = useMemo(
    () => createScrubGesture(playback, width - THUMB_SIZE, markers).withTestId(label),
    [playback, width, markers, label],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={handleLayout} style={styles.scrubber}>
        <View style={styles.markerRow}>
          {markers.map(({ atSeconds }, index) => (
            <View key={index} style={[styles.marker, { left: `${(atSeconds / durationS) * 100}%` }]} />
          ))}
        </View>
        <ScrubberTrack playback={playback} label={label} />
      </View>
    </GestureDetector>
  );
}

/** A touch near a marker goes to that marker; a drag follows the finger frame by frame. */
function createScrubGesture(playback: Playback, trackWidth: number, markers: readonly Marker[]): PanGesture {
  const convertToSeconds = (distance: number): number => (distance / trackWidth) * playback.store.getState().durationS;
  const getPosition = (x: number): number =>
    snapToFrame(convertToSeconds(x - THUMB_SIZE / 2), playback.store.getState());

  function findMarker(positionS: number): number | undefined {
    const getDistance = (markerPositionS: number): number => Math.abs(markerPositionS - positionS);
    return markers
      .map((marker) => marker.atSeconds)
      .filter((markerPositionS) => getDistance(markerPositionS) <= convertToSeconds(MARKER_SNAP_DISTANCE))
      .sort((left, right) => getDistance(left) - getDistance(right))[0];
  }

  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(({ x }) => pauseAtPosition(playback, findMarker(getPosition(x)) ?? getPosition(x)))
    .onStart(() => playback.setScrubbing(true))
    .onUpdate(({ x }) => playback.setPosition(getPosition(x)))
    .onEnd(() => playback.setScrubbing(false));
}

/** The only part of the player that renders on every change of position. */
function ScrubberTrack({ playback, label }: Omit<ScrubberProps, 'markers'>): ReactElement {
  const styles = useStyles();
  const { positionS, durationS, frameRate } = useStore(playback.store);
  const progress = `${(positionS / durationS) * 100}%` as const;

  function stepOneSecond({ nativeEvent }: AccessibilityActionEvent): void {
    stepFrames(playback, nativeEvent.actionName === 'increment' ? frameRate : -frameRate);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={`${formatVideoDuration(positionS)} of ${formatVideoDuration(durationS)}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepOneSecond}
    >
      <View style={styles.trackRow}>
        <View style={styles.track}>
          <View style={[styles.progress, { width: progress }]} />
        </View>
        <View style={[styles.thumb, { left: progress }]} />
      </View>
      <Row justify="space-between">
        {[formatPrecisePosition(positionS), formatVideoDuration(durationS)].map((timeText, index) => (
          <Text
            key={index}
            variant="secondary"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.time}
          >
            {timeText}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrubber: { paddingHorizontal: THUMB_SIZE / 2, paddingTop: SPACING.sm },
  markerRow: { height: MARKER_SIZE + SPACING.xxs },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADII.full,
    backgroundColor: colors.annotation,
  },
  trackRow: { height: THUMB_SIZE, justifyContent: 'center', marginBottom: SPACING.xxs },
  track: { height: 4, borderRadius: RADII.full, overflow: 'hidden', backgroundColor: colors.outlineVariant },
  progress: { height: '100%', backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADII.full,
    backgroundColor: colors.onMedia,
  },
  time: { fontVariant: ['tabular-nums'] },
}));
