import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useAccountManager } from '../../account/account-context';

const POLL_INTERVAL_MS = 5_000;

/** An account that is not approved has no socket, so polling is how it learns of an approval. */
export function useStatusPolling(): void {
  const accountManager = useAccountManager();
  const isFocused = useIsFocused();
  useQuery({
    queryKey: ['account-status'],
    queryFn: () => accountManager.reloadProfessional().then(() => null),
    refetchInterval: POLL_INTERVAL_MS,
    // An approval replaces every screen, which would discard a half-written profile above the gate.
    enabled: isFocused,
  });
}
