/** Everything stored for an account starts with this prefix, so accounts that share a phone never mix. */
export function getAccountStorageKey(professionalId: string, name: string): string {
  return `account:${professionalId}:${name}`;
}
