import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { AccountContext, useAccountManager } from './account-context';

/** Renders its children while an account is signed in. Their online queries are dropped with the account. */
export function AccountProvider({ children }: { children: ReactNode }): ReactElement | null {
  const account = useStore(useAccountManager().authStore, (state) => state.account);
  // Requests fail at once offline instead of pausing, and their results stay for as long as the account is open.
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: 'always', retry: false, gcTime: Infinity },
          mutations: { networkMode: 'always', gcTime: 0 },
        },
      }),
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);

  if (!account) return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
