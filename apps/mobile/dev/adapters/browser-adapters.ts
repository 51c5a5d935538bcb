import type { Adapters } from '../../src/adapters/adapters';
import { createBrowserCoreAdapters } from './browser-core-adapters';
import { createBrowserPhotoAdapters } from './browser-photo-adapters';
import { createBrowserPlaybackAdapters } from './browser-playback-adapters';
import { createBrowserPushAdapters } from './browser-push-adapters';
import { createBrowserTransferAdapters } from './browser-transfer-adapters';
import { createBrowserVideoAdapters } from './browser-video-adapters';

export function createBrowserAdapters(apiUrl: string): Adapters {
  return {
    ...createBrowserCoreAdapters(apiUrl),
    ...createBrowserPhotoAdapters(),
    ...createBrowserPlaybackAdapters(),
    ...createBrowserPushAdapters(),
    ...createBrowserTransferAdapters(),
    ...createBrowserVideoAdapters(),
  };
}
