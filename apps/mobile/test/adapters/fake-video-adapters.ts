import { useEffect, useEffectEvent } from 'react';
import { LANDSCAPE_CLIP, LANDSCAPE_THUMBNAIL, readFixture } from '../../../server/test/fixtures/video-fixtures';

/** A temporary file's URI is this prefix and the name of a fixture. */
const TEMPORARY_URI_PREFIX = 'file:///cache/';

class FakeVideoFiles {
  bytesByName = new Map();
  getFileUri = async (fileName) => `file:///documents/${fileName}`;
  getFileSizeBytes = async (fileName) => this.bytesByName.get(fileName)?.length ?? 0;
  readBytes = async (fileName, offset, byteCount) =>
    this.bytesByName.get(fileName).subarray(offset, offset + byteCount);
  importFile = async (sourceUri, fileName) => {
    this.bytesByName.set(fileName, readFixture(sourceUri.replace(TEMPORARY_URI_PREFIX, '')));
  };
  deleteFile = async (fileName) => {
    this.bytesByName.delete(fileName);
  };
}

/** Every recording is the 30-second clip. */
class FakeCamera {
  access = { hasCamera: true, hasMicrophone: true };
  /** The props of the mounted `CameraView`. */
  viewProps = null;
  /** Ends the running recording with a `RecordingEndReason`, as a limit or a phone call does. */
  endRecording = null;

  constructor(videoFiles) {
    this.recordVideo = jest.fn(({ fileName, stopSignal }) => {
      videoFiles.bytesByName.set(fileName, readFixture(LANDSCAPE_CLIP));
      return new Promise((resolve) => {
        this.endRecording = resolve;
        if (stopSignal.aborted) resolve('stopped');
        stopSignal.addEventListener('abort', () => resolve('stopped'));
      });
    });
  }
}

export function buildPickedVideo({ fixture = LANDSCAPE_CLIP, ...fields } = {}) {
  return { uri: `${TEMPORARY_URI_PREFIX}${fixture}`, durationS: 30, sizeBytes: readFixture(fixture).length, ...fields };
}

export function createFakeVideoAdapters() {
  const videoFiles = new FakeVideoFiles();
  const camera = new FakeCamera(videoFiles);
  const cachedImageKeys = new Set();

  function FakeCameraView(props) {
    const startCamera = useEffectEvent(() => {
      camera.viewProps = props;
      props.onReady(camera);
    });
    useEffect(() => startCamera(), [props.position, props.hasAudio]);
    return null;
  }

  return {
    camera,
    cameraPermissions: { getAccess: () => camera.access, requestAccess: async () => camera.access },
    imageCache: {
      findImageUri: async (cacheKey) => (cachedImageKeys.has(cacheKey) ? `file:///images/${cacheKey}` : null),
      saveImage: async (_uri, cacheKey) => void cachedImageKeys.add(cacheKey),
      clearImages: async () => cachedImageKeys.clear(),
    },
    videoDecoder: {
      readDurationS: jest.fn().mockResolvedValue(30),
      extractFrame: jest.fn().mockResolvedValue(`${TEMPORARY_URI_PREFIX}${LANDSCAPE_THUMBNAIL}`),
    },
    videoFiles,
    videoPicker: { pickVideo: jest.fn(async () => buildPickedVideo()), discardClip: jest.fn() },
    CameraView: FakeCameraView,
  };
}
