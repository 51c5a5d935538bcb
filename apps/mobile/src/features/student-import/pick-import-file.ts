import { LIMITS, readStudentTable, type StudentTableResult } from '@tutor/domain';
import type { FilePicker } from '../../adapters/transfer/transfer-adapters';

export type ImportFile = StudentTableResult & { fileName: string };

/** Resolves to null when the user closes the picker. */
export async function pickImportFile(filePicker: FilePicker): Promise<ImportFile | null> {
  const result = await filePicker.pickSpreadsheet(LIMITS.maxImportSizeBytes);
  if (result.status === 'cancelled') return null;
  const { fileName } = result;
  if (result.status === 'too_large') return { fileName, error: { lineNumber: null, cause: 'too_large' } };
  const csvText = decodeUtf8(result.bytes);
  if (csvText === null) return { fileName, error: { lineNumber: null, cause: 'not_utf8' } };
  return { fileName, ...readStudentTable(csvText) };
}

/** Returns null when `bytes` is not valid UTF-8. */
function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}
