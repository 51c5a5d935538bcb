import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { AssistantExchange, AssistantTurn, AssistantTurnPage, CreateAssistantTurnInput } from '@tutor/domain';
import { useAccount } from '../../account/account-context';
import { useIsOnline, useSyncEngine } from '../../workspace';
import { assertPrivacyEditsSynced } from './assistant-errors';

const TURNS_PATH = '/v1/assistant/turns';
const HISTORY_FILTER = { queryKey: ['assistantTurns'] };
// Longer than the server's 30 s timeout for the model, so the server reports that failure and does not count it.
const REQUEST_TIMEOUT_MS = 35_000;

type HistoryData = InfiniteData<AssistantTurnPage, string | null>;

/** `data` is newest first. */
export type AssistantHistory = UseInfiniteQueryResult<AssistantTurn[]>;
export type AssistantRequest = UseMutationResult<AssistantExchange, Error, CreateAssistantTurnInput>;

function listTurns({ pages }: HistoryData): AssistantTurn[] {
  return pages.flatMap(({ turns }) => turns);
}

export function useAssistantHistory(): AssistantHistory {
  const { client } = useAccount();
  return useInfiniteQuery({
    ...HISTORY_FILTER,
    queryFn: ({ pageParam }) =>
      client.sendRequest<AssistantTurnPage>({
        method: 'GET',
        path: pageParam ? `${TURNS_PATH}?cursor=${pageParam}` : TURNS_PATH,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: listTurns,
    enabled: useIsOnline(),
  });
}

export function useAssistantRequest(): AssistantRequest {
  const { client } = useAccount();
  const { runSync, queueStore } = useSyncEngine();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(body) {
      // The server builds the context, so a record made private offline must reach it first.
      await runSync();
      assertPrivacyEditsSynced(queueStore.getState());
      return client.sendRequest<AssistantExchange>({
        method: 'POST',
        path: TURNS_PATH,
        body,
        timeoutMs: REQUEST_TIMEOUT_MS,
      });
    },
    onSuccess: (exchange) => addExchange(queryClient, exchange),
  });
}

function addExchange(queryClient: QueryClient, { userTurn, assistantTurn }: AssistantExchange): void {
  const history = queryClient.setQueryData<HistoryData>(HISTORY_FILTER.queryKey, (data) => {
    if (!data || listTurns(data).some(({ id }) => id === userTurn.id)) return data;
    const pages = data.pages.map((page, index) =>
      index === 0 ? { ...page, turns: [assistantTurn, userTurn, ...page.turns] } : page,
    );
    return { ...data, pages };
  });
  // A fetch that is still running started before the exchange, and its result would replace it.
  if (!history || queryClient.isFetching(HISTORY_FILTER) > 0) {
    void queryClient
      .cancelQueries(HISTORY_FILTER, { revert: false })
      .then(() => queryClient.invalidateQueries(HISTORY_FILTER));
  }
}

export function useClearHistory(): () => Promise<void> {
  const { client } = useAccount();
  const queryClient = useQueryClient();
  return async () => {
    await client.sendRequest({ method: 'DELETE', path: TURNS_PATH });
    await queryClient.cancelQueries(HISTORY_FILTER);
    const emptyHistory: HistoryData = { pages: [{ turns: [], nextCursor: null }], pageParams: [null] };
    queryClient.setQueryData(HISTORY_FILTER.queryKey, emptyHistory);
  };
}
