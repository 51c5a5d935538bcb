import { formatMonthDay, getLocalDate, type Video } from '@tutor/domain';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, IconButton, Row, SPACING, StatusChip } from '../../../ui';
import { useDisplay } from '../../../workspace';
import { useAnnotations } from '../annotations/use-annotations';
import { SavedDrawings } from '../drawing/saved-drawings';
import type { ClipPlayback } from '../playback/clip-playback';
import { stepFrames, type Playback } from '../playback/playback';
import { ClipPlayer } from '../player/clip-player';
import { PlayerGestureArea } from '../player/player-gesture-area';
import { Scrubber } from '../player/scrubber';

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
  return (
    <Column grow>
      <ClipPlayer video={video} playback={playback} isMuted>
        <PlayerGestureArea playback={gesturePlayback} />
        <SavedDrawings playback={playback} annotations={annotations} />
      </ClipPlayer>
      <View style={styles.caption}>
        <StatusChip
          label={`${letter} · ${formatMonthDay(getLocalDate(video.recordedAt, timeZone), today)}`}
          tone="primary"
        />
      </View>
    </Column>
  );
}

/** Moves one clip to the moment that it is aligned on. */
export function AlignmentRow({ clip: { letter, video, playback } }: { clip: ComparedClip }): ReactElement {
  const annotations = useAnnotations(video.id);
  return (
    <Row gap="xs">
      <StatusChip label={letter} tone="primary" />
      <Column grow>
        <Scrubber playback={playback} label={`Position of video ${letter}`} markers={annotations} />
      </Column>
      <IconButton
        icon={StepBack}
        label={`Previous frame of video ${letter}`}
        onPress={() => stepFrames(playback, -1)}
      />
      <IconButton icon={StepForward} label={`Next frame of video ${letter}`} onPress={() => stepFrames(playback, 1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
});
