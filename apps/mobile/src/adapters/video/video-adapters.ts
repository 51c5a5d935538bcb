import type { VideoMeasurements } from '@tutor/domain';
import type { ComponentType } from 'react';

/** A private directory that survives restarts. Store names, never URIs: iOS moves the app's container on update. */
export type VideoFiles = {
  getFileUri(fileName: string): Promise<string>;
  /** A missing file has size 0. */
  getFileSizeBytes(fileName: string): Promise<number>;
  readBytes(fileName: string, offset: number, byteCount: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Moves a temporary file into the directory. */
  importFile(sourceUri: string, fileName: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(fileName: string): Promise<void>;
};

/** Both methods reject when the file at `uri` cannot be played. */
export type VideoDecoder = {
  readDurationS(uri: string): Promise<number>;
  /** Resolves to the URI of a temporary JPEG file whose longer side has at most `maxSize` pixels. */
  extractFrame(uri: string, positionS: number, maxSize: number): Promise<string>;
};

/** The disk cache that expo-image fills for a source with a `cacheKey`. */
export type ImageCache = {
  findImageUri(cacheKey: string): Promise<string | null>;
  saveImage(uri: string, cacheKey: string): Promise<void>;
  clearImages(): Promise<unknown>;
};

export type VideoClip = VideoMeasurements & { uri: string };

export type VideoPicker = {
  /** The clip is a temporary copy of the gallery's file. The caller must import it or discard it. */
  pickVideo(): Promise<VideoClip | 'cancelled' | 'denied'>;
  discardClip(clip: VideoClip): void;
};

export type CameraAccess = { hasCamera: boolean; hasMicrophone: boolean };

export type CameraPermissions = {
  getAccess(): CameraAccess;
  /** Shows the system's prompts that the user has not answered yet. */
  requestAccess(): Promise<CameraAccess>;
};

export type RecordingRequest = {
  /** A file of `VideoFiles`. */
  fileName: string;
  maxDurationS: number;
  maxSizeBytes: number;
  stopSignal: AbortSignal;
};

export type RecordingEndReason = 'stopped' | 'duration_limit' | 'size_limit' | 'interrupted';

export type VideoRecorder = {
  /** Resolves when the recording ends. Rejects when it cannot start. */
  recordVideo(request: RecordingRequest): Promise<RecordingEndReason>;
};

export type CameraPosition = 'back' | 'front';

export type CameraViewProps = {
  position: CameraPosition;
  hasAudio: boolean;
  /** Called again when the camera recovers after `onError`. */
  onReady: (recorder: VideoRecorder) => void;
  onError: () => void;
};

export type VideoAdapters = {
  cameraPermissions: CameraPermissions;
  imageCache: ImageCache;
  videoDecoder: VideoDecoder;
  videoFiles: VideoFiles;
  videoPicker: VideoPicker;
  /** Fills its parent with the camera's picture. */
  CameraView: ComponentType<CameraViewProps>;
};
