import type { Video } from '@tutor/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Link2 from 'lucide-react-native/icons/link-2';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, Column, COMPACT_MAX_FONT_SCALE, IconButton, Screen, ScreenHeader, Text } from '../../../ui';
import { createSynchronizedPlayback, type SynchronizedPlayback } from '../playback/synchronized-playback';
import { useClipPlayback } from '../playback/use-clip-playback';
import { Scrubber } from '../player/scrubber';
import { TransportControls } from '../player/transport-controls';
import { AlignmentRow } from './alignment-row';
import { ComparisonPane, type ComparedClip } from './comparison-pane';

type ComparisonPlayerProps = { firstVideo: Video; secondVideo: Video; onChangeVideo: () => void };

export function ComparisonPlayer({ firstVideo, secondVideo, onChangeVideo }: ComparisonPlayerProps): ReactElement {
  const firstClip: ComparedClip = { letter: 'A', video: firstVideo, playback: useClipPlayback(firstVideo) };
  const secondClip: ComparedClip = { letter: 'B', video: secondVideo, playback: useClipPlayback(secondVideo) };
  const clips = [firstClip, secondClip];
  const isFirstPortrait = useIsPortrait(firstClip);
  const isSecondPortrait = useIsPortrait(secondClip);
  // Null while the user aligns the clips.
  const [sharedPlayback, setSharedPlayback] = useState<SynchronizedPlayback | null>(null);
  useEffect(() => sharedPlayback?.observeClips(), [sharedPlayback]);

  function linkClips(): void {
    const playbacks = clips.map((clip) => clip.playback);
    for (const playback of playbacks) playback.pausePlayback();
    setSharedPlayback(createSynchronizedPlayback(playbacks));
  }

  function unlinkClips(): void {
    sharedPlayback?.pausePlayback();
    setSharedPlayback(null);
  }

  const footer = sharedPlayback ? (
    <Column>
      <Scrubber
        playback={sharedPlayback}
        label="Position of both videos"
        markers={[{ atSeconds: sharedPlayback.alignedAtS }]}
      />
      <TransportControls
        playback={sharedPlayback}
        action={{ icon: Link2Off, label: 'Unlink videos', onPress: unlinkClips }}
      />
    </Column>
  ) : (
    <>
      <Column>
        <Text
          variant="secondary"
          color="onSurfaceVariant"
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          Move each video to the same moment
        </Text>
        {clips.map((clip) => (
          <AlignmentRow key={clip.letter} clip={clip} />
        ))}
      </Column>
      <Button icon={Link2} label="Link videos" onPress={linkClips} />
    </>
  );

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          title="Compare"
          action={<IconButton icon={ArrowLeftRight} label="Choose another video" onPress={onChangeVideo} />}
        />
      }
      footer={footer}
    >
      <Column grow gap="xxs" style={{ flexDirection: isFirstPortrait && isSecondPortrait ? 'row' : 'column' }}>
        {clips.map((clip) => (
          <ComparisonPane key={clip.letter} clip={clip} gesturePlayback={sharedPlayback ?? clip.playback} />
        ))}
      </Column>
    </Screen>
  );
}

function useIsPortrait({ playback }: ComparedClip): boolean {
  return useStore(playback.store, ({ aspectRatio }) => aspectRatio !== null && aspectRatio < 1);
}
