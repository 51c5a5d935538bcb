import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { ReactElement } from 'react';
import { Column, IconButton, Row, StatusChip } from '../../../ui';
import { useAnnotations } from '../annotations/use-annotations';
import { stepFrames } from '../playback/playback';
import { Scrubber } from '../player/scrubber';
import type { ComparedClip } from './comparison-pane';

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
