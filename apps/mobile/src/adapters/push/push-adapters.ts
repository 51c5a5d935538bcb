import type { PushData } from '@tutor/domain';

/** `askable`: the system prompt can be shown. `blocked`: only Settings can grant the permission. */
export type PushPermission = 'granted' | 'askable' | 'blocked';

export type PushReceiver = {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Needs the permission and a connection. */
  fetchToken(): Promise<string>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (data: PushData) => void): () => void;
};

export type PushAdapters = { pushReceiver: PushReceiver };
