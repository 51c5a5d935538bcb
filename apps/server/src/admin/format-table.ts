/** Applicants write their own profiles, so control characters are replaced before they reach a terminal. */
export function formatSingleLine(text: string): string {
  return text.replace(/[\p{Cc}\p{Bidi_Control}]+/gu, ' ');
}

/** Returns one line per row, with the columns aligned. */
export function formatTable(rows: readonly (readonly string[])[]): string {
  const cellRows = rows.map((row) => row.map(formatSingleLine));
  const columnWidths: number[] = [];
  for (const row of cellRows) {
    for (const [index, cell] of row.entries()) columnWidths[index] = Math.max(columnWidths[index] ?? 0, cell.length);
  }
  const lines = cellRows.map((row) => row.map((cell, index) => cell.padEnd(columnWidths[index] ?? 0)).join('  '));
  return lines.map((line) => line.trimEnd()).join('\n');
}
