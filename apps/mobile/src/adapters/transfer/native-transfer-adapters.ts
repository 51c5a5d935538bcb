import { nativeContactPicker } from './native-contact-picker';
import { nativeFilePicker } from './native-file-picker';
import { createNativeFileSharer } from './native-file-sharer';
import type { TransferAdapters } from './transfer-adapters';

export function createNativeTransferAdapters(): TransferAdapters {
  return { contactPicker: nativeContactPicker, filePicker: nativeFilePicker, fileSharer: createNativeFileSharer() };
}
