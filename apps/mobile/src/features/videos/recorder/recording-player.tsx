import { MAX_VIDEO_DURATION_TEXT, MAX_VIDEO_SIZE_TEXT } from '@tutor/domain';
import { useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { RecordingEndReason } from '../../../adapters/video/video-adapters';
import { Banner, createThemedStyles, SPACING, useAppTheme } from '../../../ui';
import { ClipPreview } from './clip-preview';

const END_TITLES: Readonly<Record<Exclude<RecordingEndReason, 'stopped'>, string>> = {
  duration_limit: `Recording stopped at ${MAX_VIDEO_DURATION_TEXT}.`,
  size_limit: `Recording stopped at ${MAX_VIDEO_SIZE_TEXT}.`,
  interrupted: 'Recording was interrupted.',
};

type RecordingPlayerProps = { uri?: string; endReason?: RecordingEndReason };

/** Loops the recording, and says why it ended when the user did not stop it. */
export function RecordingPlayer({ uri, endReason = 'stopped' }: RecordingPlayerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const isFocused = useIsFocused();
  return (
    <View style={styles.frame}>
      {uri && isFocused ? <ClipPreview uri={uri} /> : <ActivityIndicator aria-label="Loading" color={colors.onMedia} />}
      {endReason !== 'stopped' && (
        <View style={styles.notice}>
          <Banner
            icon={CircleAlert}
            tone="warning"
            title={END_TITLES[endReason]}
            message="You can save what you have."
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, justifyContent: 'center', backgroundColor: colors.mediaBackground },
  notice: { position: 'absolute', top: SPACING.md, left: SPACING.md, right: SPACING.md },
}));
