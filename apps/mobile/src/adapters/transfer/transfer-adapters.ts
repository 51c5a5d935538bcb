export type TransferAdapters = object;
