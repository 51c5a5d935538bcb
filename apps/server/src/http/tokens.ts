import { webcrypto } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../adapters/clock';
import { ApiError } from './api-error';

const TOKEN_LIFETIME_S = 15 * 60;
const MAX_CACHED_TOKEN_COUNT = 5_000;

/** The purpose of an access token. A signed URL's token has another purpose, so neither can replace the other. */
export const ACCESS_PURPOSE = 'api';

export type TokenClaims = { userId: string; refreshTokenId: string; resourceId?: string };

type TokenPayload = { sub: string; sid: string; exp: number; resource?: string };
type VerifiedToken = { purpose: string; claims: TokenClaims; expiryDate: Date };

export type TokenServices = {
  clock: Clock;
  signingKey: webcrypto.CryptoKey;
  /** Saves a signature check, which runs on the thread pool. Revocation is still checked on every request. */
  verifiedTokens: LRUCache<string, VerifiedToken>;
};

export async function createTokenServices(secret: string, clock: Clock): Promise<TokenServices> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const signingKey = await webcrypto.subtle.importKey('raw', Buffer.from(secret), algorithm, false, ['sign', 'verify']);
  return { clock, signingKey, verifiedTokens: new LRUCache({ max: MAX_CACHED_TOKEN_COUNT }) };
}

export function signToken({ clock, signingKey }: TokenServices, purpose: string, claims: TokenClaims): Promise<string> {
  const issuedAtS = Math.floor(Date.parse(clock.getNow()) / 1000);
  return new SignJWT({ role: 'authenticated', sid: claims.refreshTokenId, resource: claims.resourceId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(claims.userId)
    .setAudience(purpose)
    .setIssuedAt(issuedAtS)
    .setExpirationTime(issuedAtS + TOKEN_LIFETIME_S)
    .sign(signingKey);
}

export async function verifyToken(services: TokenServices, purpose: string, token: string): Promise<TokenClaims> {
  const currentDate = new Date(services.clock.getNow());
  const cached = services.verifiedTokens.get(token);
  if (cached?.purpose === purpose && currentDate < cached.expiryDate) return cached.claims;
  try {
    const options = { algorithms: ['HS256'], audience: purpose, currentDate };
    const { payload } = await jwtVerify<TokenPayload>(token, services.signingKey, options);
    const claims = { userId: payload.sub, refreshTokenId: payload.sid, resourceId: payload.resource };
    services.verifiedTokens.set(token, { purpose, claims, expiryDate: new Date(payload.exp * 1000) });
    return claims;
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw new ApiError(401, 'unauthenticated', 'The token is missing, invalid or expired');
  }
}
