export function createFakeVideoAdapters() {
  return {};
}
