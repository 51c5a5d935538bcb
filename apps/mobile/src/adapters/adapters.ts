import type { CoreAdapters } from './core/core-adapters';
import type { PhotoAdapters } from './photo/photo-adapters';
import type { PlaybackAdapters } from './playback/playback-adapters';
import type { PushAdapters } from './push/push-adapters';
import type { TransferAdapters } from './transfer/transfer-adapters';
import type { VideoAdapters } from './video/video-adapters';

/** Everything that cannot run in a test or in the browser preview. An entry point passes these to `createApp`. */
export type Adapters = CoreAdapters &
  PhotoAdapters &
  PlaybackAdapters &
  PushAdapters &
  TransferAdapters &
  VideoAdapters;
