import { clampNumber } from '@tutor/domain';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, IconButton, SPACING } from '../../ui';
import { useLayoutSize } from './use-layout-size';

const DEFAULT_ASPECT_RATIO = 16 / 9;
const MAX_PLAYER_HEIGHT_FRACTION = 0.52;
/** The controls and about three rows of the list. */
const MIN_HEIGHT_BELOW_PLAYER = 270;

type ReviewLayoutProps = {
  aspectRatio: number | null;
  /** Gives the player all of the space. */
  isDrawing: boolean;
  player: ReactNode;
  controls: ReactNode;
  list: ReactNode;
};

/** Only `list` scrolls, so gestures on the player never compete with scrolling. A tall video can be enlarged. */
export function ReviewLayout({ aspectRatio, isDrawing, player, controls, list }: ReviewLayoutProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const fullHeight = size.width / (aspectRatio ?? DEFAULT_ASPECT_RATIO);
  const maxHeight = Math.min(size.height * MAX_PLAYER_HEIGHT_FRACTION, size.height - MIN_HEIGHT_BELOW_PLAYER);
  const playerHeight = clampNumber(fullHeight, 0, maxHeight);
  const isListVisible = !isDrawing && !isEnlarged;
  const canResize = !isDrawing && (isEnlarged || playerHeight < fullHeight);

  return (
    <Column grow onLayout={handleLayout}>
      <Column grow={!isListVisible} style={isListVisible && { height: playerHeight }}>
        {player}
        {canResize && (
          <View style={styles.resizeButton}>
            <IconButton
              icon={isEnlarged ? Minimize2 : Maximize2}
              label={isEnlarged ? 'Shrink video' : 'Enlarge video'}
              fill="surfaceVariant"
              onPress={() => setIsEnlarged(!isEnlarged)}
            />
          </View>
        )}
      </Column>
      {!isDrawing && <View style={styles.controls}>{controls}</View>}
      {isListVisible && <Column grow>{list}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  resizeButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.md },
  controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
