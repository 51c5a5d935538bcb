import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, createThemedStyles, IconButton, RADII, Row, SPACING, Touchable } from '../../../ui';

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
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { paddingTop: SPACING.lg },
  shutter: {
    width: 80,
    height: 80,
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
