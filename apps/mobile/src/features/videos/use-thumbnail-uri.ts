import type { Video } from '@tutor/domain';
import { useEffect, useState } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import { useIsOnline } from '../../workspace';
import { findLocalThumbnailUri } from './local-thumbnails';
import { useLocalVideo, useVideoServices } from './video-services';

/** Asks the server only for a thumbnail that this phone has never shown. */
export function useThumbnailUri({ id, hasThumbnail }: Video): string | null {
  const adapters = useAdapters();
  const { loadThumbnailUrl } = useVideoServices();
  const canDownload = useIsOnline() && hasThumbnail;
  const isLocal = useLocalVideo(id) !== undefined;
  // A list recycles its rows, so the state names the video that it belongs to.
  const [thumbnail, setThumbnail] = useState<{ videoId: string; isLocal: boolean; uri: string | null }>();
  const uri = thumbnail?.videoId === id ? thumbnail.uri : null;
  // The thumbnail's file is deleted with the local video.
  const isLoaded = uri !== null && thumbnail?.isLocal === isLocal;

  useEffect(() => {
    if (isLoaded) return;
    let isCurrent = true;
    async function loadThumbnail(): Promise<void> {
      const localUri = await findLocalThumbnailUri(adapters, id);
      const foundUri = localUri ?? (canDownload ? await loadThumbnailUrl(id) : null);
      if (isCurrent) setThumbnail({ videoId: id, isLocal, uri: foundUri });
    }
    // The placeholder stays until the connection or the video changes.
    loadThumbnail().catch(() => undefined);
    return () => {
      isCurrent = false;
    };
  }, [adapters, canDownload, id, isLoaded, isLocal, loadThumbnailUrl]);

  return uri;
}
