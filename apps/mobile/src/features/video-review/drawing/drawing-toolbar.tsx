import { clearShapes, DRAWING_LIMITS, isCompleteShape, undoStroke, type ShapeType } from '@tutor/domain';
import { usePreventRemove } from 'expo-router/react-navigation';
import Eraser from 'lucide-react-native/icons/eraser';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { DISCARD_CONFIRMATION } from '../../../forms';
import {
  Button,
  Column,
  COMPACT_MAX_FONT_SCALE,
  IconButton,
  Row,
  SegmentedControl,
  Text,
  useOverlays,
} from '../../../ui';
import type { DrawingState, DrawingStore } from './drawing-store';

const SHAPE_OPTIONS: readonly { value: ShapeType; label: string }[] = [
  { value: 'freehand', label: 'Freehand' },
  { value: 'line', label: 'Line' },
  { value: 'angle', label: 'Angle' },
];

/** Indexed by the number of points that the incomplete shape has. */
const INSTRUCTIONS = {
  line: ['Drag from one end to the other', 'Tap the other end'],
  angle: ['Tap three points, such as hip, knee, ankle', 'Tap the joint', 'Tap the last point'],
};

type DrawingToolbarProps = { store: DrawingStore; onCancel: () => void; onDone: () => void };

/** The footer of the screen while drawing. Going back cancels the drawing instead of closing the screen. */
export function DrawingToolbar({ store, onCancel, onDone }: DrawingToolbarProps): ReactElement {
  const { requestConfirmation } = useOverlays();
  const shapeType = useStore(store, (state) => state.shapeType);
  const hasChanges = useStore(store, (state) => state.undoStack.length > 0);
  const hasShapes = useStore(store, (state) => state.shapes.length > 0);
  const instruction = useStore(store, getInstruction);

  async function cancelDrawing(): Promise<void> {
    const confirmation = { ...DISCARD_CONFIRMATION, message: "What you drew here hasn't been saved." };
    if (!hasChanges || (await requestConfirmation(confirmation))) onCancel();
  }
  usePreventRemove(true, () => void cancelDrawing());

  return (
    <>
      {/* A second line would resize the frame under the user's finger. */}
      <Text
        aria-live="polite"
        variant="secondary"
        color="onSurfaceVariant"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {instruction}
      </Text>
      <Row gap="xs">
        <Column grow>
          <SegmentedControl
            options={SHAPE_OPTIONS}
            value={shapeType}
            onChange={(value) => store.setState({ shapeType: value })}
          />
        </Column>
        <IconButton icon={Undo2} label="Undo" disabled={!hasChanges} onPress={() => store.setState(undoStroke)} />
        <IconButton icon={Eraser} label="Clear" disabled={!hasShapes} onPress={() => store.setState(clearShapes)} />
      </Row>
      <Row>
        <Button grow variant="neutral" label="Cancel" onPress={() => void cancelDrawing()} />
        <Button grow label="Done" disabled={!hasChanges} onPress={onDone} />
      </Row>
    </>
  );
}

function getInstruction({ shapes, shapeType }: DrawingState): string {
  if (shapes.filter(isCompleteShape).length >= DRAWING_LIMITS.maxShapeCount) {
    return `A note holds up to ${DRAWING_LIMITS.maxShapeCount} marks`;
  }
  const lastShape = shapes.filter((shape) => shape.type === shapeType).at(-1);
  if (shapeType === 'freehand') return 'Draw on the frame with your finger';
  return INSTRUCTIONS[shapeType][lastShape?.points.length ?? 0] ?? 'Drag a point to adjust it';
}
