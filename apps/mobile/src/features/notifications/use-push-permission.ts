import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/adapters-context';
import type { PushPermission } from '../../adapters/push/push-adapters';
import { useForegroundEffect } from '../../react/use-foreground-effect';

const QUERY_KEY = ['push-permission'];

type PushPermissionControls = { permission: PushPermission | undefined; requestPermission: () => Promise<void> };

export function usePushPermission(): PushPermissionControls {
  const { pushReceiver } = useAdapters();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({ queryKey: QUERY_KEY, queryFn: () => pushReceiver.getPermission() });
  // The user may be returning from Settings.
  useForegroundEffect(() => void refetch());
  return {
    permission,
    async requestPermission() {
      queryClient.setQueryData(QUERY_KEY, await pushReceiver.requestPermission());
    },
  };
}
