import type { DeviceLocale } from './settings';

export type Unsubscribe = () => void;

export interface SystemService {
  getLocale(): DeviceLocale;
  createUuid(): string;
  /** Speaks `text` if a screen reader is running. */
  announceText(text: string): void;
  /** Reports the current value, then each change. */
  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Reports whether the app is in the foreground now, then each change. */
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Reports the Reduce Motion setting, then each change. */
  watchReduceMotion(listener: (isMotionReduced: boolean) => void): Unsubscribe;
}
