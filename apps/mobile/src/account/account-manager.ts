import type { AuthTokens, Professional } from '@tutor/domain';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { CoreAdapters } from '../adapters/core/core-adapters';
import { createAccountClient, type AccountClient } from '../api/account-client';
import { createHttpClient, type HttpClient } from '../api/http-client';
import type { MutationDefinition } from '../sync/mutation';
import { eraseReplicas } from '../sync/replica-cache';
import { startSyncEngine, type SyncEngine } from '../sync/sync-engine';
import { resolveTimeZone } from './resolve-time-zone';
import { AccountStorage, type StoredAccount } from './account-storage';

export type Account = {
  professional: Professional;
  /** `professional.timezone` under a name that this device knows. */
  timeZone: string;
  client: AccountClient;
  /** Runs exactly while the account is approved. */
  syncEngine: SyncEngine | null;
};

type AuthState = {
  isRestoring: boolean;
  account: Account | null;
  /** The email of the last account, when the server and not the user signed it out. */
  revokedAccountEmail: string | null;
};

/** Owns the signed-in account: its tokens, its cached profile and the lifetime of its sync engine. */
export class AccountManager {
  readonly authStore = createStore<AuthState>(() => ({ isRestoring: true, account: null, revokedAccountEmail: null }));
  readonly httpClient: HttpClient;
  private readonly adapters: CoreAdapters;
  private readonly definitions: readonly MutationDefinition<unknown>[];
  private readonly accountStorage: AccountStorage;
  private readonly eraseCachedFiles?: () => Promise<unknown>;
  private readonly runSerially = pLimit(1);
  private hasRestoreFailed = false;
  private isApprovalDeferred = false;

  constructor(
    adapters: CoreAdapters,
    definitions: readonly MutationDefinition<unknown>[],
    eraseCachedFiles?: () => Promise<unknown>,
  ) {
    this.adapters = adapters;
    this.definitions = definitions;
    this.eraseCachedFiles = eraseCachedFiles;
    this.accountStorage = new AccountStorage(adapters);
    this.httpClient = createHttpClient(adapters.apiUrl, adapters.network);
  }

  /** Opens the stored account with its cached status, without a request. After a failure the next check retries. */
  restoreAccount(): Promise<void> {
    return this.runSerially(async () => {
      this.hasRestoreFailed = false;
      if (this.authStore.getState().account) return;
      try {
        const storedAccount = await this.accountStorage.loadAccount();
        await (storedAccount ? this.openAccount(storedAccount) : this.completeSignOut());
      } catch {
        this.hasRestoreFailed = true;
      }
      this.authStore.setState({ isRestoring: false });
    });
  }

  /** Stops syncing without signing out, for when the app's root unmounts. */
  closeAccount(): Promise<void> {
    return this.runSerially(() => {
      this.authStore.getState().account?.syncEngine?.stopEngine();
      this.authStore.setState({ isRestoring: true, account: null });
    });
  }

  async signIn({ accessToken, refreshToken }: AuthTokens): Promise<void> {
    const headers = { Authorization: `Bearer ${accessToken}` };
    const professional = await this.httpClient.sendRequest<Professional>({ method: 'GET', path: '/v1/me', headers });
    await this.runSerially(async () => {
      await this.accountStorage.saveAccount({ professional, refreshToken });
      // A form submitted twice signs in twice, and two engines must never share one queue.
      this.authStore.getState().account?.syncEngine?.stopEngine();
      await this.openAccount({ professional, refreshToken }, accessToken);
    });
  }

  /** Erases the replica and keeps the account's unsent work. Offline, the token is revoked at the next check. */
  signOut(): Promise<void> {
    return this.signOutClient(this.authStore.getState().account?.client, { isRevoked: false });
  }

  /** Checks the status, syncs and revokes signed-out tokens. Never rejects: the next call repeats what failed. */
  async checkWithServer(): Promise<void> {
    if (this.hasRestoreFailed) await this.restoreAccount();
    await Promise.allSettled([this.refreshAccount(), this.revokeSignedOutTokens()]);
  }

  /** Reads the profile and status again, without waiting for the mutation queue. */
  async reloadProfessional(): Promise<void> {
    const client = this.authStore.getState().account?.client;
    if (!client) return;
    await this.updateProfessional(client, await client.sendRequest<Professional>({ method: 'GET', path: '/v1/me' }));
  }

  /** An applicant's approval is not applied until the returned function is called and the status is read again. */
  deferApproval(): () => void {
    this.isApprovalDeferred = true;
    return () => {
      this.isApprovalDeferred = false;
    };
  }

  /** An approved account receives its profile and status with the pull. */
  private refreshAccount(): Promise<void> {
    return this.authStore.getState().account?.syncEngine?.runSync() ?? this.reloadProfessional();
  }

  private async signOutClient(client: AccountClient | undefined, { isRevoked }: { isRevoked: boolean }): Promise<void> {
    await this.runForClient(client, async ({ professional, syncEngine }) => {
      await this.accountStorage.clearAccount();
      syncEngine?.stopEngine();
      this.authStore.setState({ account: null, revokedAccountEmail: isRevoked ? professional.email : null });
      await this.eraseServerData();
    });
    void this.checkWithServer();
  }

  /** Removes what an interrupted sign-out left in storage, or an uninstall in the iOS keychain. */
  private async completeSignOut(): Promise<void> {
    await this.accountStorage.clearAccount();
    await this.eraseServerData();
  }

  /** Erases this phone's copies. Never rejects: every launch without an approved account repeats it. */
  private async eraseServerData(): Promise<void> {
    await Promise.allSettled([eraseReplicas(this.adapters.storage), this.eraseCachedFiles?.()]);
  }

  private async revokeSignedOutTokens(): Promise<void> {
    for (const refreshToken of await this.accountStorage.listSignedOutTokens()) {
      await this.httpClient.sendRequest({ method: 'POST', path: '/v1/auth/sign-out', body: { refreshToken } });
      await this.accountStorage.removeSignedOutToken(refreshToken);
    }
  }

  private async openAccount({ professional, refreshToken }: StoredAccount, accessToken?: string): Promise<void> {
    const client: AccountClient = createAccountClient({
      httpClient: this.httpClient,
      refreshToken,
      accessToken,
      onRefreshRefused: () => this.signOutClient(client, { isRevoked: true }),
      onStatusRefused: (statusFields) => this.updateProfessional(client, statusFields),
    });
    await this.setAccount(client, professional, null);
  }

  private updateProfessional(client: AccountClient, fields: Partial<Professional>): Promise<void> {
    return this.runForClient(client, (account) =>
      this.applyProfessional(account, { ...account.professional, ...fields }),
    );
  }

  private async applyProfessional(account: Account, professional: Professional): Promise<void> {
    const isApproval = professional.status === 'approved' && account.professional.status !== 'approved';
    if (isApproval && this.isApprovalDeferred) return;
    if (JSON.stringify(professional) === JSON.stringify(account.professional)) return;
    await this.setAccount(account.client, professional, account.syncEngine);
    await this.accountStorage.saveProfessional(professional);
  }

  private async setAccount(
    client: AccountClient,
    professional: Professional,
    runningEngine: SyncEngine | null,
  ): Promise<void> {
    const timeZone = resolveTimeZone(professional.timezone);
    if (professional.status === 'approved') {
      const syncEngine = runningEngine ?? (await this.startEngine(client, professional.id, timeZone));
      this.authStore.setState({ account: { professional, timeZone, client, syncEngine } });
    } else {
      runningEngine?.stopEngine();
      this.authStore.setState({ account: { professional, timeZone, client, syncEngine: null } });
      await this.eraseServerData();
    }
  }

  private async startEngine(
    client: AccountClient,
    professionalId: string,
    initialTimeZone: string,
  ): Promise<SyncEngine> {
    return startSyncEngine({
      adapters: this.adapters,
      client,
      clientId: await this.accountStorage.loadClientId(),
      professionalId,
      definitions: this.definitions,
      getTimeZone: () => this.authStore.getState().account?.timeZone ?? initialTimeZone,
      onProfessional: (professional) =>
        this.runForClient(client, async (account) => {
          // A pull answered before a suspension can arrive after it, and must not reopen the data screens.
          if (account.syncEngine) await this.applyProfessional(account, professional);
        }),
    });
  }

  /** Runs `task` unless `client` belongs to an earlier sign-in, whose late responses must change nothing. */
  private runForClient(client: AccountClient | undefined, task: (account: Account) => Promise<void>): Promise<void> {
    return this.runSerially(async () => {
      const { account } = this.authStore.getState();
      if (account && account.client === client) await task(account);
    });
  }
}
