import type { Services } from '../services';
import type { Account } from './authentication';
import { signToken } from './tokens';

/**
 * Returns a 15-minute URL for the signed routes at `routePath`, which must contain `:token`. The token is bound to
 * that path, to the caller's device and to `resourceId`, which the route reads from `account.resourceId`.
 */
export async function createSignedUrl(
  services: Services,
  { userId, refreshTokenId }: Account,
  routePath: string,
  resourceId?: string,
): Promise<string> {
  const token = await signToken(services, routePath, { userId, refreshTokenId, resourceId });
  return `${services.config.publicUrl}${routePath.replace(':token', token)}`;
}
