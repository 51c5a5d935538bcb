import { describeDrawing, formatVideoDuration, type Annotation } from '@tutor/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import {
  Column,
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  Icon,
  IconButton,
  RADII,
  Row,
  SPACING,
  Text,
  Touchable,
} from '../../../ui';
import { SyncMark } from '../../sync-status/sync-mark';
import { isPausedAtPosition, pauseAtPosition, type Playback, type PlaybackState } from '../playback/playback';

const HIGHLIGHT_DURATION_S = 2;

type AnnotationRowProps = { annotation: Annotation; playback: Playback; onOpenMenu: (annotation: Annotation) => void };

export function AnnotationRow({ annotation, playback, onOpenMenu }: AnnotationRowProps): ReactElement {
  const styles = useStyles();
  const { id, atSeconds, text, drawing } = annotation;
  const isHighlighted = useStore(playback.store, (state) => isCurrentPosition(state, atSeconds));
  const positionText = formatVideoDuration(atSeconds);

  return (
    <Row gap="none" align="flex-start" style={[styles.row, isHighlighted && styles.highlightedRow]}>
      <Touchable onPress={() => pauseAtPosition(playback, atSeconds)} style={styles.content}>
        <View style={styles.positionChip}>
          <Text variant="chip" color="primary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={styles.position}>
            {positionText}
          </Text>
        </View>
        <Column grow gap="xxs" style={styles.firstLineOffset}>
          {text !== '' && <Text>{text}</Text>}
          {drawing && (
            <Row gap="xs">
              <Icon icon={PenLine} size={14} color="annotation" />
              <Text variant="secondary" color="annotation" style={styles.drawingText}>
                {describeDrawing(drawing)}
              </Text>
            </Row>
          )}
        </Column>
      </Touchable>
      <Row gap="none" style={styles.firstLineOffset}>
        <SyncMark rowId={id} />
        <IconButton
          icon={Ellipsis}
          color="onSurfaceVariant"
          label={`Options for the note at ${positionText}`}
          onPress={() => onOpenMenu(annotation)}
        />
      </Row>
    </Row>
  );
}

function isCurrentPosition(state: PlaybackState, atSeconds: number): boolean {
  if (!state.isPlaying) return isPausedAtPosition(state, atSeconds);
  return state.positionS >= atSeconds && state.positionS < atSeconds + HIGHLIGHT_DURATION_S;
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingRight: SPACING.xxs },
  highlightedRow: { backgroundColor: colors.surfaceVariant },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.md,
  },
  firstLineOffset: { paddingTop: SPACING.xxs },
  positionChip: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
    backgroundColor: colors.primaryContainer,
  },
  // Digits of equal width keep the notes' text in one column.
  position: { fontVariant: ['tabular-nums'] },
  drawingText: { flexShrink: 1 },
}));
