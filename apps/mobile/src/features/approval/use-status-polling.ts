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
    // Regaining focus reads the status at once, which applies an approval that the profile form deferred.
    enabled: isFocused,
  });
}
