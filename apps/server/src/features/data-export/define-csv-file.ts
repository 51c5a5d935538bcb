import { escapeSpreadsheetText } from '@tutor/domain';
import type { RawBuilder } from 'kysely';
import { unparse } from 'papaparse';
import { readBatches, type ExportFile, type Snapshot } from './snapshot';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A string stays text in a spreadsheet, unless it is a YYYY-MM-DD date with an optional time. */
type Cell = string | number | null;

type CsvFileDefinition<Row> = {
  name: string;
  buildQuery: (professionalId: string) => RawBuilder<Row>;
  /** By header, in column order. */
  columns: Record<string, (row: Row, snapshot: Snapshot) => Cell>;
};

export function defineCsvFile<Row>({ name, buildQuery, columns }: CsvFileDefinition<Row>): ExportFile {
  const cellGetters = Object.values(columns);
  return {
    name,
    async *generateChunks(snapshot) {
      yield BYTE_ORDER_MARK + formatCsvLines([Object.keys(columns)]);
      for await (const rows of readBatches(snapshot, buildQuery(snapshot.professional.id))) {
        yield formatCsvLines(rows.map((row) => cellGetters.map((getCell) => getCell(row, snapshot))));
      }
    },
  };
}

function formatCsvLines(rows: Cell[][]): string {
  const escapedRows = rows.map((cells) => cells.map(escapeCell));
  return `${unparse(escapedRows, { quotes: hasOtherDelimiter })}\r\n`;
}

function escapeCell(cell: Cell): Cell {
  return typeof cell === 'string' ? escapeSpreadsheetText(cell) : cell;
}

/** Some spreadsheets also split on semicolons and tabs, which would let the rest of an unquoted cell be a formula. */
function hasOtherDelimiter(cell: Cell): boolean {
  return /[;\t]/.test(String(cell));
}
