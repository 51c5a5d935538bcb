import type { Professional } from '@tutor/domain';
import pLimit from 'p-limit';
import type { CoreAdapters } from '../adapters/core/core-adapters';

const TOKENS_KEY = 'auth-tokens';
const PROFESSIONAL_KEY = 'professional';
const CLIENT_ID_KEY = 'client-id';

/** `signedOutTokens` were signed out on this phone and are not yet revoked on the server. */
type StoredTokens = { refreshToken: string | null; signedOutTokens: string[] };

export type StoredAccount = { professional: Professional; refreshToken: string };

/** What the app keeps between launches to open without a request. Tokens are in secure storage. */
export class AccountStorage {
  private readonly adapters: CoreAdapters;
  private readonly runSerially = pLimit(1);

  constructor(adapters: CoreAdapters) {
    this.adapters = adapters;
  }

  async loadClientId(): Promise<string> {
    const { storage, device } = this.adapters;
    const storedId = await storage.getItem(CLIENT_ID_KEY);
    if (storedId) return storedId;
    const clientId = device.generateId();
    await storage.setItem(CLIENT_ID_KEY, clientId);
    return clientId;
  }

  /** The iOS keychain outlives an uninstall, so a token without a stored profile is not a signed-in account. */
  async loadAccount(): Promise<StoredAccount | null> {
    const { refreshToken } = await this.loadTokens();
    const professionalText = await this.adapters.storage.getItem(PROFESSIONAL_KEY);
    if (!refreshToken || !professionalText) return null;
    return { professional: JSON.parse(professionalText) as Professional, refreshToken };
  }

  /** Clears first, so an interrupted save cannot pair one account's profile with another account's token. */
  async saveAccount({ professional, refreshToken }: StoredAccount): Promise<void> {
    await this.clearAccount();
    await this.updateTokens((tokens) => ({ ...tokens, refreshToken }));
    await this.saveProfessional(professional);
  }

  saveProfessional(professional: Professional): Promise<void> {
    return this.adapters.storage.setItem(PROFESSIONAL_KEY, JSON.stringify(professional));
  }

  async clearAccount(): Promise<void> {
    await this.updateTokens(({ refreshToken, signedOutTokens }) => ({
      refreshToken: null,
      signedOutTokens: refreshToken ? [...signedOutTokens, refreshToken] : signedOutTokens,
    }));
    await this.adapters.storage.multiRemove([PROFESSIONAL_KEY]);
  }

  async listSignedOutTokens(): Promise<string[]> {
    return (await this.loadTokens()).signedOutTokens;
  }

  removeSignedOutToken(revokedToken: string): Promise<void> {
    return this.updateTokens((tokens) => ({
      ...tokens,
      signedOutTokens: tokens.signedOutTokens.filter((token) => token !== revokedToken),
    }));
  }

  private async loadTokens(): Promise<StoredTokens> {
    const text = await this.adapters.secureStorage.getItem(TOKENS_KEY);
    return text ? (JSON.parse(text) as StoredTokens) : { refreshToken: null, signedOutTokens: [] };
  }

  private updateTokens(getNextTokens: (tokens: StoredTokens) => StoredTokens): Promise<void> {
    return this.runSerially(async () => {
      await this.adapters.secureStorage.setItem(TOKENS_KEY, JSON.stringify(getNextTokens(await this.loadTokens())));
    });
  }
}
