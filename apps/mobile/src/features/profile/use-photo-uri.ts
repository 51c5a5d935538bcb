import { skipToken, useQuery } from '@tanstack/react-query';
import { MS_PER_MINUTE } from '@tutor/domain';
import { useAccount } from '../../account/account-context';
import { useAdapters } from '../../adapters/adapters-context';

// A signed URL expires after 15 minutes.
const STALE_TIME_MS = 10 * MS_PER_MINUTE;
const RETRY_INTERVAL_MS = 15_000;

/** Prefers the cached file, so the photo appears without a signal. Returns null until there is a uri. */
export function usePhotoUri(photoKey: string | null): string | null {
  const { client } = useAccount();
  const { imageCache } = useAdapters();

  async function fetchSignedUrl(): Promise<string> {
    return (await client.sendRequest<{ url: string }>({ method: 'POST', path: '/v1/me/photo/download-url' })).url;
  }

  const { data: uri } = useQuery({
    queryKey: ['profile-photo', photoKey],
    queryFn: photoKey ? async () => (await imageCache.findImageUri(photoKey)) ?? fetchSignedUrl() : skipToken,
    staleTime: STALE_TIME_MS,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });
  return uri ?? null;
}
