import type { AccountClient } from '../../api/account-client';

const BATCH_WINDOW_MS = 80;

type UrlPurpose = 'upload' | 'download' | 'thumbnail-upload';
type ThumbnailUrls = { urlsById: Record<string, string> };

export type LoadThumbnailUrl = (videoId: string) => Promise<string | null>;

/** The URL is valid for 15 minutes. */
export async function fetchSignedUrl(client: AccountClient, videoId: string, purpose: UrlPurpose): Promise<string> {
  const path = `/v1/videos/${videoId}/${purpose}-url`;
  return (await client.sendRequest<{ url: string }>({ method: 'POST', path })).url;
}

/** The rows that appear together share one request. */
export function createThumbnailUrlLoader(client: AccountClient): LoadThumbnailUrl {
  const waitingIds = new Set<string>();
  let openBatch: Promise<ThumbnailUrls> | null = null;

  async function sendBatch(): Promise<ThumbnailUrls> {
    await new Promise((resolve) => setTimeout(resolve, BATCH_WINDOW_MS));
    const ids = Array.from(waitingIds);
    waitingIds.clear();
    openBatch = null;
    return client.sendRequest({ method: 'POST', path: '/v1/videos/thumbnail-urls', body: { ids } });
  }

  return async (videoId) => {
    waitingIds.add(videoId);
    openBatch ??= sendBatch();
    return (await openBatch).urlsById[videoId] ?? null;
  };
}
