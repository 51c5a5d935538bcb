import type { Instant } from '../time';
import type { SessionProposal } from './time-search';

/** What a request is about. A session implies its student. */
export type AssistantContextIds = { contextStudentId: string | null; contextSessionId: string | null };

export type AssistantTurn = AssistantContextIds & {
  id: string;
  role: 'user' | 'assistant';
  content: string;
  /** Set on the answer to a request for free times. */
  proposal: SessionProposal | null;
  createdAt: Instant;
};

export type CreateAssistantTurnInput = Partial<AssistantContextIds> & { content: string };

export type AssistantExchange = { userTurn: AssistantTurn; assistantTurn: AssistantTurn };

/** `turns` is newest first. `nextCursor` requests the older turns, and is null on the last page. */
export type AssistantTurnPage = { turns: AssistantTurn[]; nextCursor: string | null };
