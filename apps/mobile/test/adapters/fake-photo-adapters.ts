const JPEG_BYTES = Uint8Array.from([0xff, 0xd8, 0xff, 0xd9]);

export function createFakePhotoAdapters() {
  return {
    photoPicker: {
      canUseCamera: true,
      pickPhoto: jest.fn().mockResolvedValue({ type: 'picked', uri: 'file:///cache/photo.jpg' }),
      readPhotoBytes: async () => JPEG_BYTES,
    },
  };
}
