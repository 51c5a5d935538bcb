import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../../account/account-context';
import { useIsOnline } from '../../workspace';

const QUERY_KEY = ['calendar-feed'];

const REQUESTS = {
  read: { method: 'GET', path: '/v1/calendar-feed' },
  enable: { method: 'PUT', path: '/v1/calendar-feed' },
  replace: { method: 'POST', path: '/v1/calendar-feed/replace' },
  disable: { method: 'DELETE', path: '/v1/calendar-feed' },
} as const;

type FeedLink = { url: string | null };
type FeedChange = 'enable' | 'replace' | 'disable';

export type CalendarFeed = {
  /** Null while the feed is off, and undefined until it has been read. */
  url: string | null | undefined;
  loadError: Error | null;
  pendingChange: FeedChange | null;
  reloadFeed: () => void;
  changeFeed: (change: FeedChange) => Promise<FeedLink>;
};

/** These requests bypass the mutation queue: a link must not look revoked while it still works. */
export function useCalendarFeed(): CalendarFeed {
  const { client } = useAccount();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => client.sendRequest<FeedLink>(REQUESTS.read),
    enabled: isOnline,
  });
  const mutation = useMutation({
    mutationFn: (change: FeedChange) => client.sendRequest<FeedLink>(REQUESTS[change]),
    onMutate: () => queryClient.cancelQueries({ queryKey: QUERY_KEY }),
    onSuccess: (link) => queryClient.setQueryData(QUERY_KEY, link),
    // The server may have applied a change whose response was lost.
    onError: () => void query.refetch(),
  });
  return {
    url: query.data?.url,
    loadError: query.error,
    pendingChange: mutation.isPending ? mutation.variables : null,
    reloadFeed: () => void query.refetch(),
    changeFeed: mutation.mutateAsync,
  };
}
