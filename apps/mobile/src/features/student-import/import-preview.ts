import {
  findDuplicateRows,
  listDataRecords,
  readImportRows,
  unescapeSpreadsheetText,
  type DuplicateSource,
  type ImportField,
  type ImportRow,
  type ImportRowError,
  type Student,
  type StudentTable,
} from '@tutor/domain';

/** `id` becomes the student's id. It is stable, so confirming twice cannot add the student twice. */
export type ImportCandidate = ImportRow & { id: string; duplicateSource: DuplicateSource | null };

export type FileColumn = { columnIndex: number; title: string; sampleValue: string; field: ImportField | null };

export type ImportPreview = {
  table: StudentTable;
  columns: FileColumn[];
  candidates: ImportCandidate[];
  errors: ImportRowError[];
};

export function buildImportPreview(
  table: StudentTable,
  existingStudents: readonly Student[],
  generateId: () => string,
): ImportPreview {
  const { rows, errors } = readImportRows(table);
  const duplicates = findDuplicateRows(rows, existingStudents);
  const candidates = rows.map((row) => ({
    ...row,
    id: generateId(),
    duplicateSource: duplicates.get(row.lineNumber) ?? null,
  }));
  return { table, columns: listFilledColumns(table), candidates, errors };
}

/** An address book's export has dozens of empty columns, which would hide the ones that matter. */
function listFilledColumns(table: StudentTable): FileColumn[] {
  const records = listDataRecords(table);
  return table.header.cells.flatMap((header, columnIndex) => {
    const cell = records.find(({ cells }) => cells[columnIndex])?.cells[columnIndex];
    if (!cell) return [];
    return {
      columnIndex,
      title: table.hasHeader && header ? header : `Column ${columnIndex + 1}`,
      sampleValue: unescapeSpreadsheetText(cell),
      field: table.mapping.find((column) => column.columnIndex === columnIndex)?.field ?? null,
    };
  });
}
