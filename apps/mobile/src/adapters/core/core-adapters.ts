import type { Instant } from '@tutor/domain';
import type { ComponentType } from 'react';

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Stores all of the entries or none. */
  multiSet(entries: [key: string, value: string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
};

export type SecureStorage = Pick<KeyValueStorage, 'getItem' | 'setItem'>;

export type Network = {
  fetch(url: string, init: RequestInit): Promise<Response>;
  createWebSocket(url: string): WebSocket;
  /** Calls `listener` with the current state and on every change. Returns the function that unsubscribes. */
  subscribeToConnection(listener: (isConnected: boolean) => void): () => void;
};

export type Clock = { getNow(): Instant };

export type RegionalSettings = {
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
  currency: string;
};

export type Device = {
  generateId(): string;
  getRegionalSettings(): RegionalSettings;
  /** Rejects when no installed app opens `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
  playSuccessHaptic(): void;
};

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  title: string;
  /** A `LocalDate` or a `LocalTime`, according to `mode`. */
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
};

export type CoreAdapters = {
  apiUrl: string;
  clock: Clock;
  device: Device;
  network: Network;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  /** Open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
