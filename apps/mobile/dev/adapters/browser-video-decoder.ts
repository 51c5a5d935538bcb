import type { VideoDecoder } from '../../src/adapters/video/video-adapters';

function waitForEvent(video: HTMLVideoElement, eventName: 'loadeddata' | 'seeked'): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve);
    video.addEventListener('error', () => reject(new Error(`The video failed before its ${eventName} event`)));
  });
}

async function loadVideo(uri: string): Promise<HTMLVideoElement> {
  const video = Object.assign(document.createElement('video'), { src: uri, preload: 'auto' });
  await waitForEvent(video, 'loadeddata');
  return video;
}

export const browserVideoDecoder: VideoDecoder = {
  readDurationS: async (uri) => (await loadVideo(uri)).duration,
  async extractFrame(uri, positionS, maxSize) {
    const video = await loadVideo(uri);
    video.currentTime = positionS;
    await waitForEvent(video, 'seeked');
    const scale = maxSize / Math.max(video.videoWidth, video.videoHeight);
    const frame = await createImageBitmap(video, { resizeWidth: video.videoWidth * scale, resizeQuality: 'high' });
    const canvas = new OffscreenCanvas(frame.width, frame.height);
    canvas.getContext('2d')?.drawImage(frame, 0, 0);
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
  },
};
