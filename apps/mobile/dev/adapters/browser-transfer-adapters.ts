import type { TransferAdapters } from '../../src/adapters/transfer/transfer-adapters';

export function createBrowserTransferAdapters(): TransferAdapters {
  return {};
}
