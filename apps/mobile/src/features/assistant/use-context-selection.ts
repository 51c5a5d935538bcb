import type { AssistantContextIds } from '@tutor/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useReplica } from '../../workspace';
import { findContextRows, type ContextRows } from './selectors';

export const NO_CONTEXT: AssistantContextIds = { contextStudentId: null, contextSessionId: null };

export type ContextSelection = {
  contextRows: ContextRows | null;
  selectContext: (contextIds: AssistantContextIds) => void;
};

/** A link's parameters select the context. It is kept in state, because switching tabs drops the parameters. */
export function useContextSelection(): ContextSelection {
  const { studentId, sessionId } = useLocalSearchParams<{ studentId?: string; sessionId?: string }>();
  const [contextIds, setContextIds] = useState(NO_CONTEXT);
  const [appliedLinkId, setAppliedLinkId] = useState<string>();

  const linkId = sessionId ?? studentId;
  if (linkId !== appliedLinkId) {
    setAppliedLinkId(linkId);
    if (linkId) setContextIds({ contextStudentId: studentId ?? null, contextSessionId: sessionId ?? null });
  }

  return {
    contextRows: findContextRows(useReplica(), contextIds),
    selectContext(nextContextIds) {
      setContextIds(nextContextIds);
      // Lets the same link select its context again.
      router.setParams({ studentId: undefined, sessionId: undefined });
    },
  };
}
