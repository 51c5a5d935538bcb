import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../account/account-context';
import { useAdapters } from '../../adapters/adapters-context';
import { usePushPermission } from './use-push-permission';

const RETRY_INTERVAL_MS = 60_000;

/** Registers this device's token with the signed-in account once per launch, retrying until it succeeds. */
export function PushRegistration(): null {
  const { pushReceiver } = useAdapters();
  const { client } = useAccount();
  useQuery({
    queryKey: ['push-token'],
    enabled: usePushPermission().permission === 'granted',
    refetchInterval: (query) => query.state.status === 'error' && RETRY_INTERVAL_MS,
    async queryFn() {
      const token = await pushReceiver.fetchToken();
      await client.sendRequest({ method: 'PUT', path: '/v1/me/push-token', body: { token } });
      return token;
    },
  });
  return null;
}
