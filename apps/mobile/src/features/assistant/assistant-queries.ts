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
const EMPTY_HISTORY: HistoryData = { pages: [{ turns: [], nextCursor: null }], pageParams: [null] };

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

/** Shows the exchange at once, also when the earlier turns could not be loaded. */
async function addExchange(queryClient: QueryClient, exchange: AssistantExchange): Promise<void> {
  // The result of a fetch that started before the exchange would replace it.
  await queryClient.cancelQueries(HISTORY_FILTER);
  const history = queryClient.getQueryData<HistoryData>(HISTORY_FILTER.queryKey);
  queryClient.setQueryData(HISTORY_FILTER.queryKey, prependExchange(history ?? EMPTY_HISTORY, exchange));
  if (!history) void queryClient.invalidateQueries(HISTORY_FILTER);
}

function prependExchange(history: HistoryData, { userTurn, assistantTurn }: AssistantExchange): HistoryData {
  if (listTurns(history).some(({ id }) => id === userTurn.id)) return history;
  const pages = history.pages.map((page, index) =>
    index === 0 ? { ...page, turns: [assistantTurn, userTurn, ...page.turns] } : page,
  );
  return { ...history, pages };
}

export function useClearHistory(): () => Promise<void> {
  const { client } = useAccount();
  const queryClient = useQueryClient();
  return async () => {
    await client.sendRequest({ method: 'DELETE', path: TURNS_PATH });
    await queryClient.cancelQueries(HISTORY_FILTER);
    queryClient.setQueryData(HISTORY_FILTER.queryKey, EMPTY_HISTORY);
  };
}
