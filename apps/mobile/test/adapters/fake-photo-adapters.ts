export function createFakePhotoAdapters() {
  return {};
}
