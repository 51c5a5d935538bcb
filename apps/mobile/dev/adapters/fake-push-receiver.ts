import type { PushData } from '@tutor/domain';
import type { PushPermission, PushReceiver } from '../../src/adapters/push/push-adapters';

export class FakePushReceiver implements PushReceiver {
  permission: PushPermission = 'granted';
  /** What the user answers to the system prompt. */
  promptResult: PushPermission = 'granted';
  private listener: ((data: PushData) => void) | null = null;
  private launchTap: PushData | null = null;

  getPermission(): Promise<PushPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<PushPermission> {
    this.permission = this.promptResult;
    return this.getPermission();
  }

  fetchToken(): Promise<string> {
    return Promise.resolve('ExponentPushToken[fake]');
  }

  subscribeToTaps(listener: (data: PushData) => void): () => void {
    this.listener = listener;
    if (this.launchTap) listener(this.launchTap);
    this.launchTap = null;
    return () => {
      this.listener = null;
    };
  }

  /** Before the app has subscribed, this is the tap that launches it. */
  tapPush(data: PushData): void {
    if (this.listener) this.listener(data);
    else this.launchTap = data;
  }
}
