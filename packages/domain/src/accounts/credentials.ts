export const SIGN_UP_CODE_LENGTH = 6;
export const SIGN_UP_CODE_LIFETIME_MIN = 10;
export const RESET_LINK_LIFETIME_MIN = 30;

export function isValidSignUpCode(code: string): boolean {
  return code.length === SIGN_UP_CODE_LENGTH && /^\d+$/.test(code);
}
