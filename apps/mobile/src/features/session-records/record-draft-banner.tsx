import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { Banner } from '../../ui';
import { isEmptyDraft } from './record-drafts';
import { useRecordDraft } from './use-record-draft';

type RecordDraftBannerProps = { draftId: string; title: string; editorPath: string };

/** Renders nothing when there is no draft. */
export function RecordDraftBanner({ draftId, title, editorPath }: RecordDraftBannerProps): ReactElement | null {
  const { draft } = useRecordDraft(draftId);
  if (!draft || isEmptyDraft(draft)) return null;
  return (
    <Banner
      icon={NotebookPen}
      tone="warning"
      title={title}
      message="Continue writing."
      onPress={() => router.push(editorPath)}
    />
  );
}
