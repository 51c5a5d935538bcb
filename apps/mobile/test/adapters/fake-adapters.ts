import { createFakeCoreAdapters } from './fake-core-adapters';
import { FakeDateTimePicker } from './fake-date-time-picker';
import { createFakePhotoAdapters } from './fake-photo-adapters';
import { createFakePlaybackAdapters } from './fake-playback-adapters';
import { createFakePushAdapters } from './fake-push-adapters';
import { createFakeTransferAdapters } from './fake-transfer-adapters';
import { createFakeVideoAdapters } from './fake-video-adapters';

export function createFakeAdapters(apiUrl) {
  const coreAdapters = createFakeCoreAdapters(apiUrl);
  return {
    ...coreAdapters,
    DateTimePicker: FakeDateTimePicker,
    ...createFakePhotoAdapters(coreAdapters),
    ...createFakePlaybackAdapters(coreAdapters),
    ...createFakePushAdapters(coreAdapters),
    ...createFakeTransferAdapters(coreAdapters),
    ...createFakeVideoAdapters(coreAdapters),
  };
}
