import { valibotResolver } from '@hookform/resolvers/valibot';
import { formatVideoDuration, getChangedFields, LIMITS, type Annotation } from '@tutor/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { createRequiredTextSchema, createTextSchema, FormSheet, FormTextField } from '../../../forms';
import { useEnqueueMutation } from '../../../workspace';
import { createAnnotationMutation, updateAnnotationMutation } from '../mutations';
import type { RowEdit } from '../row-edit';

const textNoteSchema = v.object({ text: createRequiredTextSchema(LIMITS.maxLineLength, 'Enter a note') });
const drawingNoteSchema = v.object({ text: createTextSchema(LIMITS.maxLineLength) });

type AnnotationSheetProps = { edit: RowEdit<Annotation>; onSaved: () => void; onClose: () => void };

export function AnnotationSheet({ edit: { draft, original }, onSaved, onClose }: AnnotationSheetProps): ReactElement {
  const enqueueMutation = useEnqueueMutation();
  const { id, videoId, drawing } = draft;
  const form = useForm({
    resolver: valibotResolver(drawing ? drawingNoteSchema : textNoteSchema),
    defaultValues: { text: draft.text },
  });

  async function saveAnnotation({ text }: { text: string }): Promise<void> {
    if (original) {
      await enqueueMutation(updateAnnotationMutation, {
        id,
        videoId,
        ...getChangedFields(original, { text, drawing }),
      });
    } else {
      await enqueueMutation(createAnnotationMutation, { ...draft, text });
    }
    onSaved();
  }

  return (
    <FormSheet
      title={`Note at ${formatVideoDuration(draft.atSeconds)}`}
      submitLabel="Save note"
      form={form}
      onSubmit={saveAnnotation}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="text"
        label="Note"
        placeholder="What do you see in this frame?"
        hint={drawing ? 'Optional. Your drawing is saved with this note.' : undefined}
        autoFocus={!drawing}
        multiline
      />
    </FormSheet>
  );
}
