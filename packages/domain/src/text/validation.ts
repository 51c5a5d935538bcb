import { LIMITS } from '../limits';

// With the u flag a surrogate pair is one code point, so the range matches only lone surrogates.
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/u;
const EMAIL_PATTERN = /^[^\s@,;:<>()[\]\\"]+@[^\s@,;:<>()[\]\\".]+(\.[^\s@,;:<>()[\]\\".]+)+$/;

function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** True when PostgreSQL stores `text` unchanged and it has at most `maxLength` code points. */
export function isValidText(text: string, maxLength: number): boolean {
  // A code point has at most two UTF-16 units, so oversized input is refused without being scanned.
  if (text.length > maxLength * 2) return false;
  if (text.includes('\0') || LONE_SURROGATE_PATTERN.test(text)) return false;
  return text.length <= maxLength || countCodePoints(text) <= maxLength;
}

export function isValidName(name: string): boolean {
  const trimmedName = name.trim();
  return trimmedName !== '' && isValidText(trimmedName, LIMITS.maxNameLength);
}

export function isValidEmail(email: string): boolean {
  return isValidText(email, LIMITS.maxEmailLength) && EMAIL_PATTERN.test(email);
}

export function isValidPassword(password: string): boolean {
  return isValidText(password, LIMITS.maxPasswordLength) && countCodePoints(password) >= LIMITS.minPasswordLength;
}
