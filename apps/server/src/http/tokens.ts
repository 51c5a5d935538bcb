import { webcrypto } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Services } from '../services';
import { ApiError } from './api-error';

const TOKEN_LIFETIME_S = 15 * 60;

/** The purpose of an access token. A signed URL's token has another purpose, so neither can replace the other. */
export const ACCESS_PURPOSE = 'api';

export type TokenClaims = { userId: string; refreshTokenId: string; resourceId?: string };

type TokenServices = Pick<Services, 'clock' | 'signingKey'>;

export function importSigningKey(secret: string): Promise<webcrypto.CryptoKey> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  return webcrypto.subtle.importKey('raw', Buffer.from(secret), algorithm, false, ['sign', 'verify']);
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
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string; resource?: string }>(token, services.signingKey, {
      algorithms: ['HS256'],
      audience: purpose,
      currentDate: new Date(services.clock.getNow()),
    });
    return { userId: payload.sub, refreshTokenId: payload.sid, resourceId: payload.resource };
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw new ApiError(401, 'unauthenticated', 'The token is missing, invalid or expired');
  }
}
