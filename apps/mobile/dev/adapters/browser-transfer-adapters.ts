import { getDocumentAsync } from 'expo-document-picker';
import type {
  ContactPicker,
  FilePicker,
  FileSharer,
  TransferAdapters,
} from '../../src/adapters/transfer/transfer-adapters';

const SAMPLE_CONTACT = { name: 'Sofia Marchetti', email: 'sofia@example.com', phone: '+1 555 010 0177' };

const contactPicker: ContactPicker = {
  pickContact() {
    const isAllowed = window.confirm('On a phone, the contact picker opens. OK picks a sample; Cancel denies access.');
    return Promise.resolve(isAllowed ? { status: 'picked', contact: SAMPLE_CONTACT } : { status: 'denied' });
  },
};

const filePicker: FilePicker = {
  async pickSpreadsheet(maxSizeBytes) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return { status: 'cancelled' };
    if (file.size > maxSizeBytes) return { status: 'too_large', fileName: file.name };
    return { status: 'picked', fileName: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },
};

const fileSharer: FileSharer = {
  // A browser download leaves no copy in the app.
  deleteSharedCopy: () => undefined,
  async shareFile({ uri, fileName }) {
    const response = await fetch(uri);
    if (!response.ok) throw new Error(`The download received status ${response.status}`);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};

export function createBrowserTransferAdapters(): TransferAdapters {
  return { contactPicker, filePicker, fileSharer };
}
