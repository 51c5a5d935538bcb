import { valibotResolver } from '@hookform/resolvers/valibot';
import { getChangedFields, LIMITS, type AnalysisContent } from '@tutor/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { createNameSchema, createRequiredTextSchema, FormSheet, FormTextField } from '../../../forms';
import { useEnqueueMutation } from '../../../workspace';
import { createAnalysisMutation, updateAnalysisMutation } from '../mutations';
import type { AnalysisEdit } from './use-analysis-editor';

const analysisSchema = v.object({
  title: createNameSchema('Enter a title'),
  summary: createRequiredTextSchema(LIMITS.maxTextLength, 'Enter a summary'),
});

type AnalysisSheetProps = { edit: AnalysisEdit; onClose: () => void };

export function AnalysisSheet({ edit: { draft, original }, onClose }: AnalysisSheetProps): ReactElement {
  const enqueueMutation = useEnqueueMutation();
  const { id, videoId, title, summary } = draft;
  const form = useForm({ resolver: valibotResolver(analysisSchema), defaultValues: { title, summary } });

  async function saveAnalysis(content: AnalysisContent): Promise<void> {
    if (original) {
      await enqueueMutation(updateAnalysisMutation, { id, videoId, ...getChangedFields(original, content) });
    } else {
      await enqueueMutation(createAnalysisMutation, { ...draft, ...content });
    }
    onClose();
  }

  return (
    <FormSheet
      title={original ? 'Edit analysis' : 'New analysis'}
      submitLabel="Save analysis"
      form={form}
      onSubmit={saveAnalysis}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="What you looked at"
        autoFocus={!original}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('summary')}
      />
      <FormTextField
        control={form.control}
        name="summary"
        label="Summary"
        placeholder="What went well, and what to work on next"
        multiline
      />
    </FormSheet>
  );
}
