import { useQuery, useQueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useState } from 'react';
import { useAccount } from '../../account/account-context';
import { useAdapters } from '../../adapters/adapters-context';
import { getRecordDraftKey, loadRecordDraft, storeRecordDraft, type RecordDraft } from './record-drafts';

type StoredDraft = {
  /** Undefined while it is read from storage. */
  draft: RecordDraft | undefined;
  saveDraft: (draft: RecordDraft) => Promise<void>;
};

/** The query cache shares one draft between its editor and the session detail under it. */
export function useRecordDraft(draftId: string): StoredDraft {
  const { storage } = useAdapters();
  const queryClient = useQueryClient();
  const key = getRecordDraftKey(useAccount().professional.id, draftId);
  // Writes run in order, so a late keystroke cannot restore a draft that Save has removed.
  const [runSerially] = useState(() => pLimit(1));
  const { data, isError } = useQuery({
    queryKey: [key],
    queryFn: () => loadRecordDraft(storage, key),
    staleTime: Infinity,
  });

  return {
    // An unreadable draft must not keep the editor closed.
    draft: isError ? {} : data,
    async saveDraft(draft) {
      await runSerially(() => storeRecordDraft(storage, key, draft));
      queryClient.setQueryData([key], draft);
    },
  };
}
