import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  Icon,
  IconButton,
  MIN_TOUCH_SIZE,
  RADII,
  Row,
  SPACING,
  Text,
  Touchable,
  useAppTheme,
  type IconSource,
} from '../../../ui';
import { stepFrames, togglePlayback, type Playback } from '../playback/playback';

const RATES = [1, 0.5, 0.25];

type TransportControlsProps = {
  playback: Playback;
  /** The screen's own control, at the trailing end. */
  action: { icon: IconSource; label: string; onPress: () => void; disabled?: boolean };
};

export function TransportControls({ playback, action }: TransportControlsProps): ReactElement {
  const styles = useStyles();
  const { background } = useAppTheme().colors;
  const rate = useStore(playback.store, (state) => state.rate);
  const isPlaying = useStore(playback.store, (state) => state.isPlaying);
  const canToggle = useStore(playback.store, (state) => state.isLoaded || state.isPlaying);
  const PlayGlyph = isPlaying ? Pause : Play;

  return (
    <Row justify="space-between" style={styles.row}>
      <Touchable
        aria-label={`Speed, ${rate}×`}
        onPress={() => playback.setRate(RATES[RATES.indexOf(rate) + 1] ?? 1)}
        style={[styles.sideButton, rate < 1 && styles.slowMotion]}
      >
        <Text variant="label" color={rate < 1 ? 'primary' : 'onSurface'} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {rate}×
        </Text>
      </Touchable>
      <IconButton icon={StepBack} label="Previous frame" onPress={() => stepFrames(playback, -1)} />
      <Touchable
        aria-label={isPlaying ? 'Pause' : 'Play'}
        disabled={!canToggle}
        onPress={() => togglePlayback(playback)}
        style={[styles.playButton, !canToggle && styles.disabled]}
      >
        <PlayGlyph size={24} color={background} fill={background} />
      </Touchable>
      <IconButton icon={StepForward} label="Next frame" onPress={() => stepFrames(playback, 1)} />
      <Touchable
        aria-label={action.label}
        disabled={action.disabled}
        onPress={action.onPress}
        style={[styles.sideButton, action.disabled && styles.disabled]}
      >
        <Icon icon={action.icon} color="onSurface" />
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingTop: SPACING.xxs },
  sideButton: {
    width: 64,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  slowMotion: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  playButton: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.onSurface,
  },
  disabled: { opacity: 0.4 },
}));
