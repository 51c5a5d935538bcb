import { createRequiredContext } from '../react/create-required-context';
import type { Account, AccountManager } from './account-manager';

export const [AccountManagerContext, useAccountManager] =
  createRequiredContext<AccountManager>('AccountManagerContext');

/** Available on the approval gate's screens and on every data screen. */
export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');
