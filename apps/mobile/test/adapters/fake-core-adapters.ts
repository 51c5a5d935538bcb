import { randomUUID } from 'node:crypto';
import { FakeClock } from '../../../server/test/fake-clock';
import { FakeNetwork } from './fake-network';
import { FakeStorage } from './fake-storage';

class FakeDevice {
  regionalSettings = { timeZone: 'UTC', uses24HourClock: false, firstWeekday: 1, currency: 'USD' };
  generateId = randomUUID;
  getRegionalSettings = () => this.regionalSettings;
  openUrl = jest.fn().mockResolvedValue(undefined);
  openSettings = jest.fn().mockResolvedValue(undefined);
  shareText = jest.fn().mockResolvedValue(undefined);
  copyText = jest.fn().mockResolvedValue(undefined);
  playSuccessHaptic = jest.fn();
}

export function createFakeCoreAdapters(apiUrl) {
  return {
    apiUrl,
    clock: new FakeClock(),
    device: new FakeDevice(),
    network: new FakeNetwork(),
    secureStorage: new FakeStorage(),
    storage: new FakeStorage(),
  };
}
