import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';
import { SIGN_UP_CODE_LENGTH } from '@tutor/domain';
import type { ServerConfig } from '../../config';

export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** A 256-bit random secret needs no salt or slow hash. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

export function generateSignUpCode(): string {
  return String(randomInt(10 ** SIGN_UP_CODE_LENGTH)).padStart(SIGN_UP_CODE_LENGTH, '0');
}

/** For codes, emails and IP addresses, whose plain hash could be reversed by enumeration from a database dump. */
export function hashWithServerKey({ jwtSecret }: ServerConfig, ...values: string[]): string {
  return createHmac('sha256', jwtSecret).update(JSON.stringify(values)).digest('base64url');
}
