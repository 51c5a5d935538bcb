import type { TransferAdapters } from './transfer-adapters';

export function createNativeTransferAdapters(): TransferAdapters {
  return {};
}
