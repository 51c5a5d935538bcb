export function createFakePlaybackAdapters() {
  return {};
}
