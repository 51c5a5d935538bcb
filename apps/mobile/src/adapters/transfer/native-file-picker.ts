import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from './transfer-adapters';

// Android providers report a CSV file under several types.
// Workbooks are selectable so the app can say how to convert them.
const SPREADSHEET_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/octet-stream',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export const nativeFilePicker: FilePicker = {
  async pickSpreadsheet(maxSizeBytes) {
    const { assets } = await getDocumentAsync({ type: SPREADSHEET_MIME_TYPES, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return { status: 'cancelled' };
    const copy = new File(asset.uri);
    try {
      if (copy.size > maxSizeBytes) return { status: 'too_large', fileName: asset.name };
      return { status: 'picked', fileName: asset.name, bytes: await copy.bytes() };
    } finally {
      copy.delete();
    }
  },
};
