import { useAdapters } from '../../adapters/adapters-context';
import { useOverlays } from '../../ui';

export function useCopyLink(url: string): () => Promise<void> {
  const { device } = useAdapters();
  const { showSnackbar } = useOverlays();
  return async () => {
    await device.copyText(url);
    showSnackbar({ message: 'Link copied' });
  };
}
