export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult = { type: 'picked'; uri: string } | { type: 'cancelled' } | { type: 'denied' };

export type PhotoPicker = {
  canUseCamera: boolean;
  /** A picked photo is a small JPEG image. Only the camera can be denied: the library picker needs no permission. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  readPhotoBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>;
};

export type PhotoAdapters = { photoPicker: PhotoPicker };
