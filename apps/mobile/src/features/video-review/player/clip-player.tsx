import type { Video } from '@tutor/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAdapters } from '../../../adapters/adapters-context';
import { Button, createThemedStyles, useAppTheme } from '../../../ui';
import { useUploadSummary } from '../../videos/upload-summary';
import type { ClipPlayback } from '../playback/clip-playback';
import { usePlayerSource } from '../playback/use-player-source';
import { PlayerMessage } from './player-message';

type ClipPlayerProps = {
  video: Video;
  playback: ClipPlayback;
  isMuted?: boolean;
  /** Layers above the picture. */
  children: ReactNode;
};

/** Fills its parent with the video, or with the reason that it cannot play. */
export function ClipPlayer({ video, playback, isMuted, children }: ClipPlayerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { VideoPlayer } = useAdapters();
  const { uri, playerKey, problem } = usePlayerSource(video, playback);
  const uploadMessage = useUploadSummary(video).message;
  // A paused player also buffers on every frame step, where a spinner would only flicker.
  const isWaiting = useStore(playback.store, (state) => !state.isLoaded || (state.isBuffering && state.isPlaying));

  return (
    <View style={styles.player}>
      {uri !== null && <VideoPlayer key={playerKey} uri={uri} listener={playback.listener} isMuted={isMuted} />}
      {children}
      {isWaiting && problem === null && (
        <ActivityIndicator
          aria-label="Loading video"
          size="large"
          color={colors.onMedia}
          style={[StyleSheet.absoluteFill, styles.spinner]}
        />
      )}
      {problem === 'notUploaded' && (
        <PlayerMessage icon={CloudUpload} title="Not uploaded yet" message={uploadMessage} />
      )}
      {problem === 'uploadFailed' && (
        <PlayerMessage icon={CircleAlert} title="This video didn't upload" message={uploadMessage} />
      )}
      {problem === 'offline' && (
        <PlayerMessage icon={CloudOff} title="Connect to play this video" message="Notes and analyses still work." />
      )}
      {problem === 'failed' && (
        <PlayerMessage icon={CircleAlert} title="Can't play this video">
          <Button compact variant="tonal" label="Try again" onPress={playback.requestRenewal} />
        </PlayerMessage>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  player: { flex: 1, overflow: 'hidden', backgroundColor: colors.mediaBackground },
  spinner: { pointerEvents: 'none' },
}));
