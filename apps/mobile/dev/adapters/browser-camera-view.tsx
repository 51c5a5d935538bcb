import { useEffect, useEffectEvent, useState, type ComponentType, type ReactElement } from 'react';
import sampleClipUrl from '../../../server/test/fixtures/portrait-6s.mp4';
import type { CameraViewProps, VideoFiles, VideoRecorder } from '../../src/adapters/video/video-adapters';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

async function loadSampleClip(): Promise<string> {
  const response = await fetch(sampleClipUrl);
  return URL.createObjectURL(await response.blob());
}

/** Shows a sample clip in place of the camera's picture. Every recording is that clip. */
export function createBrowserCameraView(videoFiles: VideoFiles): ComponentType<CameraViewProps> {
  // Loaded at launch, so that recording also works after the browser goes offline.
  const sampleClipLoad = loadSampleClip().catch(() => null);

  function createRecorder(clipUri: string): VideoRecorder {
    return {
      async recordVideo({ fileName, stopSignal }) {
        await videoFiles.importFile(clipUri, fileName);
        if (!stopSignal.aborted) await new Promise((resolve) => stopSignal.addEventListener('abort', resolve));
        return 'stopped';
      },
    };
  }

  return function BrowserCameraView({ position, hasAudio, onReady, onError }: CameraViewProps): ReactElement {
    const [clipUri, setClipUri] = useState<string>();
    const startCamera = useEffectEvent((uri: string | null) => {
      if (!uri) return onError();
      setClipUri(uri);
      onReady(createRecorder(uri));
    });
    // Like the phone's camera, it reports that it is ready after each reconfiguration.
    useEffect(() => {
      void sampleClipLoad.then((uri) => startCamera(uri));
    }, [position, hasAudio]);
    return <video aria-hidden autoPlay loop muted src={clipUri} style={VIDEO_STYLE} />;
  };
}
