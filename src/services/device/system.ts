import type { Region } from '@/domain/formats';

/** A value that the phone reports as it changes. */
export interface Signal<T> {
  getState(): T;
  subscribe(listener: (value: T) => void): () => void;
}

/** `inactive` is on screen but not in use, as in the app switcher or under a system prompt. */
export type Presence = 'active' | 'inactive' | 'background';
export type Haptic = 'selection' | 'success' | 'error';

export interface System {
  now(): number;
  region: Region;
  /** How this device is named in the account's list of devices. */
  deviceName: string;
  online: Signal<boolean>;
  presence: Signal<Presence>;
  haptic(kind: Haptic): void;
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}
