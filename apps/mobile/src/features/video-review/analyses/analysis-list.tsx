import type { Analysis } from '@tutor/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useAdapters } from '../../../adapters/adapters-context';
import { ActionSheet, CardList, useOverlays, type SheetAction } from '../../../ui';
import { usePullToRefresh, useSyncEngine } from '../../../workspace';
import { EmptyListText } from '../empty-list-text';
import { createAnalysisMutation, deleteAnalysisMutation } from '../mutations';
import { AnalysisCard } from './analysis-card';

type AnalysisListProps = { analyses: readonly Analysis[]; onEdit: (analysis: Analysis) => void; header: ReactElement };

export function AnalysisList({ analyses, onEdit, header }: AnalysisListProps): ReactElement {
  const { device } = useAdapters();
  const { enqueueMutation } = useSyncEngine();
  const { showSnackbar } = useOverlays();
  const [menuAnalysis, setMenuAnalysis] = useState<Analysis | null>(null);

  async function deleteAnalysis(analysis: Analysis): Promise<void> {
    await enqueueMutation(deleteAnalysisMutation, { id: analysis.id });
    showSnackbar({
      message: 'Analysis deleted',
      action: { label: 'Undo', onPress: () => enqueueMutation(createAnalysisMutation, analysis) },
    });
  }

  function listActions(analysis: Analysis): SheetAction[] {
    const sharedText = `${analysis.title}\n\n${analysis.summary}`;
    return [
      { label: 'Edit analysis', icon: Pencil, onPress: () => onEdit(analysis) },
      { label: 'Share analysis', icon: Share, onPress: () => device.shareText(sharedText) },
      { label: 'Delete analysis', icon: Trash, isDestructive: true, onPress: () => deleteAnalysis(analysis) },
    ];
  }

  return (
    <>
      <CardList
        appearance="cards"
        items={analyses}
        getKey={(analysis) => analysis.id}
        renderItem={(analysis) => <AnalysisCard analysis={analysis} onOpenMenu={setMenuAnalysis} />}
        header={header}
        emptyState={<EmptyListText title="No analyses yet" message="Sum up what you saw and what to work on next." />}
        {...usePullToRefresh()}
      />
      {menuAnalysis && (
        <ActionSheet
          title={menuAnalysis.title}
          actions={listActions(menuAnalysis)}
          onClose={() => setMenuAnalysis(null)}
        />
      )}
    </>
  );
}
