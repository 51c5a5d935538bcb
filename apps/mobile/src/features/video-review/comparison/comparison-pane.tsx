import { fitFrame, formatMonthDay, getLocalDate, type Video } from '@tutor/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Column, SPACING, StatusChip } from '../../../ui';
import { useDisplay } from '../../../workspace';
import { useAnnotations } from '../annotations/use-annotations';
import { SavedDrawings } from '../drawing/saved-drawings';
import type { ClipPlayback } from '../playback/clip-playback';
import type { Playback } from '../playback/playback';
import { ClipPlayer } from '../player/clip-player';
import { PlayerGestureArea } from '../player/player-gesture-area';
import { useLayoutSize } from '../use-layout-size';

export type ComparedClip = { letter: 'A' | 'B'; video: Video; playback: ClipPlayback };

type ComparisonPaneProps = {
  clip: ComparedClip;
  /** What a tap or a drag on the picture operates. */
  gesturePlayback: Playback;
};

export function ComparisonPane({
  clip: { letter, video, playback },
  gesturePlayback,
}: ComparisonPaneProps): ReactElement {
  const { timeZone, today } = useDisplay();
  const annotations = useAnnotations(video.id);
  const [size, handleLayout] = useLayoutSize();
  const aspectRatio = useStore(playback.store, (state) => state.aspectRatio);
  const frameOrigin = aspectRatio === null ? { x: 0, y: 0 } : fitFrame(size, aspectRatio);
  return (
    <Column grow onLayout={handleLayout}>
      <ClipPlayer video={video} playback={playback} isMuted>
        <PlayerGestureArea playback={gesturePlayback} />
        <SavedDrawings playback={playback} annotations={annotations} />
      </ClipPlayer>
      <View style={[styles.caption, { left: frameOrigin.x, top: frameOrigin.y }]}>
        <StatusChip
          label={`${letter} · ${formatMonthDay(getLocalDate(video.recordedAt, timeZone), today)}`}
          tone="primary"
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute', right: 0, padding: SPACING.sm, alignItems: 'flex-start', pointerEvents: 'none' },
});
