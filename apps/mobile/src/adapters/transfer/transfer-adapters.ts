type FilePickResult =
  | { status: 'picked'; fileName: string; bytes: Uint8Array }
  | { status: 'too_large'; fileName: string }
  | { status: 'cancelled' };

export type FilePicker = {
  /** A file above `maxSizeBytes` is not read. */
  pickSpreadsheet(maxSizeBytes: number): Promise<FilePickResult>;
};

/** A detail that the contact lacks is an empty string. */
type PickedContact = { name: string; email: string; phone: string };

type ContactPickResult = { status: 'picked'; contact: PickedContact } | { status: 'cancelled' | 'denied' };

export type ContactPicker = { pickContact(): Promise<ContactPickResult> };

/** `uri` is a file: or http(s) URI. */
export type SharedFile = { uri: string; fileName: string; mimeType: string };

export type FileSharer = {
  /** Copies or downloads the file without holding it in memory, then opens the share sheet. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copy that the last `shareFile` left in the cache. */
  deleteSharedCopy(): void;
};

export type TransferAdapters = { contactPicker: ContactPicker; filePicker: FilePicker; fileSharer: FileSharer };
