import type { Video } from '@tutor/domain';
import { useEffect, useState } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import { useIsOnline } from '../../workspace';
import { findLocalThumbnailUri } from './local-thumbnails';
import { useVideoServices } from './video-services';

/** Asks the server only for a thumbnail that this phone has never shown. */
export function useThumbnailUri({ id, hasThumbnail }: Video): string | null {
  const adapters = useAdapters();
  const { loadThumbnailUrl } = useVideoServices();
  const canDownload = useIsOnline() && hasThumbnail;
  // A list recycles its rows, so the state names the video that it belongs to.
  const [thumbnail, setThumbnail] = useState<{ videoId: string; uri: string | null }>();
  const uri = thumbnail?.videoId === id ? thumbnail.uri : null;

  useEffect(() => {
    if (uri) return;
    let isCurrent = true;
    async function loadThumbnail(): Promise<void> {
      const localUri = await findLocalThumbnailUri(adapters, id);
      const foundUri = localUri ?? (canDownload ? await loadThumbnailUrl(id) : null);
      if (isCurrent) setThumbnail({ videoId: id, uri: foundUri });
    }
    // The placeholder stays until the connection or the video changes.
    loadThumbnail().catch(() => undefined);
    return () => {
      isCurrent = false;
    };
  }, [adapters, canDownload, id, loadThumbnailUrl, uri]);

  return uri;
}
