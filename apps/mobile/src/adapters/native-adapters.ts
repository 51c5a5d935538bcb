import type { Adapters } from './adapters';
import { createNativeCoreAdapters } from './core/native-core-adapters';
import { createNativePhotoAdapters } from './photo/native-photo-adapters';
import { createNativePlaybackAdapters } from './playback/native-playback-adapters';
import { createNativePushAdapters } from './push/native-push-adapters';
import { createNativeTransferAdapters } from './transfer/native-transfer-adapters';
import { createNativeVideoAdapters } from './video/native-video-adapters';

export function createNativeAdapters(apiUrl: string): Adapters {
  return {
    ...createNativeCoreAdapters(apiUrl),
    ...createNativePhotoAdapters(),
    ...createNativePlaybackAdapters(),
    ...createNativePushAdapters(),
    ...createNativeTransferAdapters(),
    ...createNativeVideoAdapters(),
  };
}
