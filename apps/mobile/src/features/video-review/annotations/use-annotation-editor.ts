import { createDrawing, type Annotation } from '@tutor/domain';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useAdapters } from '../../../adapters/adapters-context';
import { useRejectedInput, useReplica } from '../../../workspace';
import { createDrawingStore, type DrawingStore } from '../drawing/drawing-store';
import { createAnnotationMutation, updateAnnotationMutation } from '../mutations';
import type { ClipPlayback } from '../playback/clip-playback';
import { pauseAtPosition } from '../playback/playback';
import { clearRejectedMutationParam, type RowEdit } from '../row-edit';

type DrawingEdit = RowEdit<Annotation> & { store: DrawingStore };

export type AnnotationEditor = {
  /** The note whose sheet is open. */
  textEdit: RowEdit<Annotation> | null;
  /** Not null while drawing, and while the sheet that completes the drawing's note is open. */
  drawingStore: DrawingStore | null;
  canDraw: boolean;
  /** These two edit `original`, or a new note at the current position when it is null. */
  editText(original: Annotation | null): void;
  editDrawing(original: Annotation | null): void;
  completeDrawing(): void;
  closeSheet(): void;
  closeEditor(): void;
};

export function useAnnotationEditor(videoId: string, playback: ClipPlayback): AnnotationEditor {
  const { device } = useAdapters();
  const [textEdit, setTextEdit] = useState(useRejectedEdit());
  const [drawingEdit, setDrawingEdit] = useState<DrawingEdit | null>(null);
  const canDraw = useStore(playback.store, (state) => state.isLoaded && state.aspectRatio !== null);

  function startEdit(original: Annotation | null): RowEdit<Annotation> {
    if (original) {
      pauseAtPosition(playback, original.atSeconds);
      return { draft: original, original };
    }
    playback.pausePlayback();
    const atSeconds = playback.store.getState().positionS;
    return { draft: { id: device.generateId(), videoId, atSeconds, text: '', drawing: null }, original };
  }

  function closeSheet(): void {
    setTextEdit(null);
    clearRejectedMutationParam();
  }

  return {
    textEdit,
    drawingStore: drawingEdit?.store ?? null,
    canDraw,
    editText: (original) => setTextEdit(startEdit(original)),
    editDrawing(original) {
      const { aspectRatio } = playback.store.getState();
      if (aspectRatio === null) return;
      setDrawingEdit({ ...startEdit(original), store: createDrawingStore(aspectRatio, original?.drawing?.shapes) });
    },
    completeDrawing() {
      if (!drawingEdit) return;
      const { draft, original, store } = drawingEdit;
      const { shapes, aspectRatio } = store.getState();
      setTextEdit({ draft: { ...draft, drawing: createDrawing(shapes, aspectRatio) }, original });
    },
    closeSheet,
    closeEditor() {
      closeSheet();
      setDrawingEdit(null);
    },
  };
}

function useRejectedEdit(): RowEdit<Annotation> | null {
  const createInput = useRejectedInput(createAnnotationMutation);
  const updateInput = useRejectedInput(updateAnnotationMutation);
  const original = useReplica().findRow('annotations', updateInput?.id);
  if (createInput) return { draft: { drawing: null, ...createInput }, original: null };
  return original && { draft: { ...original, ...updateInput }, original };
}
