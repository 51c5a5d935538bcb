import type { Video } from '@tutor/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAccount } from '../../account/account-context';
import { useAdapters } from '../../adapters/adapters-context';
import { useIsOnline } from '../../workspace';
import { getVideoFileName } from './local-videos';
import { fetchSignedUrl } from './signed-urls';
import { useLocalVideo, useVideoServices } from './video-services';

export type VideoSource = {
  /** Null while loading, and when neither this phone nor the server can supply the file. */
  uri: string | null;
  isLocal: boolean;
  isLoading: boolean;
  /** Replaces an expired URL. Never rejects: after a failure `uri` is null until the next renewal or reconnection. */
  renewSource(): Promise<void>;
};

/** The file on this phone while it exists, otherwise a signed URL. `uri` is stable, since a new one reloads a player. */
export function useVideoSource({ id, uploadStatus }: Video): VideoSource {
  const { videoFiles } = useAdapters();
  const { client } = useAccount();
  const { uploadManager } = useVideoServices();
  const isOnline = useIsOnline();
  const isLocal = useLocalVideo(id) !== undefined;
  const [urisByKey, setUrisByKey] = useState<Record<string, string | null>>({});
  const sourceKey = `${id}:${isLocal ? 'local' : 'remote'}`;
  const uri = urisByKey[sourceKey];
  const shouldLoad = !uri && (isLocal || (uploadStatus === 'ready' && isOnline));

  function renewSource(): Promise<void> {
    const uriLoad = isLocal ? videoFiles.getFileUri(getVideoFileName(id)) : fetchSignedUrl(client, id, 'download');
    return uriLoad.catch(() => null).then((newUri) => setUrisByKey((uris) => ({ ...uris, [sourceKey]: newUri })));
  }

  const loadSource = useEffectEvent(renewSource);
  useEffect(() => {
    if (shouldLoad) void loadSource();
  }, [shouldLoad, sourceKey]);
  useEffect(() => uploadManager.retainFile(id), [uploadManager, id]);

  return { uri: uri ?? null, isLocal, isLoading: shouldLoad && uri === undefined, renewSource };
}
