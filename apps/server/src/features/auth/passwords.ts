import { hash, verify } from '@node-rs/argon2';

/** Uses the library's defaults: Argon2id with a random salt. Normalising makes "é" equal on every keyboard. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Without a `passwordHash` it does the same work, so the response time does not reveal whether an account exists. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
