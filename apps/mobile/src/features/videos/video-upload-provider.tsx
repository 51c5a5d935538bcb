import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useAccount, useAccountManager } from '../../account/account-context';
import { useAdapters } from '../../adapters/adapters-context';
import { useSyncEngine } from '../../workspace';
import { createLocalVideos } from './local-videos';
import { createThumbnailUrlLoader } from './signed-urls';
import { createUploadManager } from './upload-manager';
import { VideoServicesContext } from './video-services';

/** Sits above the navigator, so uploads continue on every screen. */
export function VideoUploadProvider({ children }: { children: ReactNode }): ReactElement {
  const adapters = useAdapters();
  const { httpClient } = useAccountManager();
  const { client, professional } = useAccount();
  const syncEngine = useSyncEngine();

  const services = useMemo(() => {
    const localVideos = createLocalVideos(adapters, professional.id);
    return {
      localVideos,
      uploadManager: createUploadManager({ adapters, client, httpClient, localVideos, syncEngine }),
      loadThumbnailUrl: createThumbnailUrlLoader(client),
    };
  }, [adapters, client, httpClient, professional.id, syncEngine]);
  useEffect(() => services.uploadManager.startUploads(), [services]);

  return <VideoServicesContext value={services}>{children}</VideoServicesContext>;
}
