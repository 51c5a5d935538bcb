export const SUMMARY_PROMPT_PREFIX = 'Write a short session summary from these notes: ';

/** The request behind "Draft with assistant". */
export function buildSummaryPrompt(notes: string): string {
  return `${SUMMARY_PROMPT_PREFIX}${notes}`;
}
