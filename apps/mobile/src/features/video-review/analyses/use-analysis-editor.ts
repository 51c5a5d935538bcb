import type { Analysis, CreateAnalysisInput } from '@tutor/domain';
import { useState } from 'react';
import { useAdapters } from '../../../adapters/adapters-context';
import { useRejectedInput, useReplica } from '../../../workspace';
import { createAnalysisMutation, updateAnalysisMutation } from '../mutations';
import type { Playback } from '../playback/playback';
import { clearRejectedMutationParam, type RowEdit } from '../row-edit';

export type AnalysisEdit = RowEdit<CreateAnalysisInput>;

export type AnalysisEditor = {
  /** The analysis whose sheet is open. */
  edit: AnalysisEdit | null;
  /** Edits `original`, or a new analysis when it is null. */
  editAnalysis(original: Analysis | null): void;
  closeEditor(): void;
};

export function useAnalysisEditor(videoId: string, playback: Playback): AnalysisEditor {
  const { device } = useAdapters();
  const [edit, setEdit] = useState(useRejectedEdit());
  return {
    edit,
    editAnalysis(original) {
      playback.pausePlayback();
      setEdit({ draft: original ?? { id: device.generateId(), videoId, title: '', summary: '' }, original });
    },
    closeEditor() {
      setEdit(null);
      clearRejectedMutationParam();
    },
  };
}

function useRejectedEdit(): AnalysisEdit | null {
  const createInput = useRejectedInput(createAnalysisMutation);
  const updateInput = useRejectedInput(updateAnalysisMutation);
  const original = useReplica().findRow('analyses', updateInput?.id);
  if (createInput) return { draft: createInput, original: null };
  return original && { draft: { ...original, ...updateInput }, original };
}
