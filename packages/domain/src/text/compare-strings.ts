/** Orders by UTF-16 code unit, which is chronological for ISO dates and instants and much faster than a collator. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
