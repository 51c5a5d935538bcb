export function createFakePushAdapters() {
  return {};
}
