import type { Unsubscribe } from '../Unsubscribe';

export interface SystemServices {
  deviceName: string;
  appVersion: string;
  openSettings(): Promise<void>;
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}
