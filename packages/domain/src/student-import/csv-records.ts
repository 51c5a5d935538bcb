import { parse } from 'papaparse';

/** `lineNumber` is the physical line on which the record starts. The cells are trimmed. */
export type CsvRecord = { lineNumber: number; cells: string[] };

export type CsvContent = { records: CsvRecord[]; unclosedQuoteLineNumbers: number[] };

/** Every unclosed quote costs one more pass over the text, so reading stops at this count. */
export const MAX_UNCLOSED_QUOTE_COUNT = 10;

/** Returns the records that are not blank. After an unclosed quote, reading resumes on the next line. */
export function readCsvRecords(lines: readonly string[], delimiter: string): CsvContent {
  const records: CsvRecord[] = [];
  const unclosedQuoteLineNumbers: number[] = [];

  while (unclosedQuoteLineNumbers.length < MAX_UNCLOSED_QUOTE_COUNT) {
    const skippedLineCount = unclosedQuoteLineNumbers.at(-1) ?? 0;
    const text = lines.slice(skippedLineCount).join('\n');
    const { data, errors } = parse<string[]>(text, { delimiter, newline: '\n' });
    const [quoteError] = errors;

    let lineNumber = skippedLineCount + 1;
    for (const cells of data.slice(0, quoteError?.row)) {
      const content = cells.join('');
      if (content.trim() !== '') records.push({ lineNumber, cells: cells.map((cell) => cell.trim()) });
      lineNumber += countLines(content);
    }

    if (!quoteError) break;
    unclosedQuoteLineNumbers.push(skippedLineCount + countLines(text.slice(0, quoteError.index)));
  }
  return { records, unclosedQuoteLineNumbers };
}

function countLines(text: string): number {
  return text.split('\n').length;
}
