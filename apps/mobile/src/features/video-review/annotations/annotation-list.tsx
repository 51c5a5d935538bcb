import { formatVideoDuration, type Annotation } from '@tutor/domain';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ActionSheet, CardList, useOverlays, type SheetAction } from '../../../ui';
import { usePullToRefresh, useSyncEngine } from '../../../workspace';
import { EmptyListText } from '../empty-list-text';
import { createAnnotationMutation, deleteAnnotationMutation } from '../mutations';
import type { Playback } from '../playback/playback';
import { AnnotationRow } from './annotation-row';
import type { AnnotationEditor } from './use-annotation-editor';

type AnnotationListProps = {
  annotations: readonly Annotation[];
  playback: Playback;
  editor: AnnotationEditor;
  header: ReactElement;
};

export function AnnotationList({ annotations, playback, editor, header }: AnnotationListProps): ReactElement {
  const { enqueueMutation } = useSyncEngine();
  const { showSnackbar } = useOverlays();
  const [menuAnnotation, setMenuAnnotation] = useState<Annotation | null>(null);

  async function deleteAnnotation(annotation: Annotation): Promise<void> {
    await enqueueMutation(deleteAnnotationMutation, { id: annotation.id });
    showSnackbar({
      message: 'Note deleted',
      action: { label: 'Undo', onPress: () => enqueueMutation(createAnnotationMutation, annotation) },
    });
  }

  function listActions(annotation: Annotation): SheetAction[] {
    const drawingLabel = annotation.drawing ? 'Edit drawing' : 'Add drawing';
    return [
      { label: 'Edit note', icon: Pencil, onPress: () => editor.editText(annotation) },
      ...(editor.canDraw
        ? [{ label: drawingLabel, icon: PenLine, onPress: () => editor.editDrawing(annotation) }]
        : []),
      { label: 'Delete note', icon: Trash, isDestructive: true, onPress: () => deleteAnnotation(annotation) },
    ];
  }

  return (
    <>
      <CardList
        items={annotations}
        getKey={(annotation) => annotation.id}
        renderItem={(annotation) => (
          <AnnotationRow annotation={annotation} playback={playback} onOpenMenu={setMenuAnnotation} />
        )}
        header={header}
        emptyState={<EmptyListText title="No notes yet" message="Pause on a moment, then add a note or draw on it." />}
        {...usePullToRefresh()}
      />
      {menuAnnotation && (
        <ActionSheet
          title={`Note at ${formatVideoDuration(menuAnnotation.atSeconds)}`}
          actions={listActions(menuAnnotation)}
          onClose={() => setMenuAnnotation(null)}
        />
      )}
    </>
  );
}
