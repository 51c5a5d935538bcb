export function createFakeTransferAdapters() {
  return {};
}
