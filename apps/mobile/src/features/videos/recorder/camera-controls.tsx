import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, createThemedStyles, IconButton, RADII, Row, SnackbarInset, SPACING, Touchable } from '../../../ui';

const SHUTTER_SIZE = 80;

type CameraControlsProps = {
  isReady: boolean;
  isRecording: boolean;
  onShutterPress: () => void;
  onSwitchCamera: () => void;
};

export function CameraControls(props: CameraControlsProps): ReactElement {
  const { isReady, isRecording, onShutterPress, onSwitchCamera } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDisabled = !isReady && !isRecording;
  return (
    <Row style={[styles.bar, { paddingBottom: insets.bottom + SPACING.lg }]}>
      <Column grow />
      <Touchable
        aria-label={isRecording ? 'Stop recording' : 'Start recording'}
        disabled={isDisabled}
        onPress={onShutterPress}
        style={[styles.shutter, isDisabled && styles.disabled]}
      >
        <View style={isRecording ? styles.stopMark : styles.startMark} />
      </Touchable>
      <Column grow align="center">
        {!isRecording && (
          <IconButton icon={SwitchCamera} label="Switch camera" fill="surfaceVariant" onPress={onSwitchCamera} />
        )}
      </Column>
      <SnackbarInset height={insets.bottom + SHUTTER_SIZE + 2 * SPACING.lg} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { paddingTop: SPACING.lg },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: RADII.full,
    borderColor: colors.onMedia,
  },
  disabled: { opacity: 0.4 },
  startMark: { width: 64, height: 64, borderRadius: RADII.full, backgroundColor: colors.recording },
  stopMark: { width: 32, height: 32, borderRadius: RADII.block, backgroundColor: colors.recording },
}));
