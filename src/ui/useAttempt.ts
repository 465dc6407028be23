import { useRef, useState } from 'react';
import { explain } from '@/domain/problem';
import { PermissionDenied, type Permission } from '@/services/device/permissions';
import { useApp } from '@/state/hooks';
import { useOverlays } from './Overlays';

const PERMISSION_WORDS: Record<Permission, [title: string, purpose: string]> = {
  camera: ['Camera access is off', 'take photos for your journal'],
  photos: ['Photo access is off', 'add photos from your library'],
  calendar: ['Calendar access is off', 'add plans to your calendar'],
  notifications: ['Notifications are off', 'get reminders'],
};

export interface Attempt {
  /** Gives whether the work succeeded. While it is under way, further calls do nothing. */
  run(work: () => Promise<unknown>): Promise<boolean>;
  busy: boolean;
}

/** Runs what a button does, and tells the user if it fails or lacks a permission. */
export function useAttempt(): Attempt {
  const { system } = useApp().services;
  const { ask } = useOverlays();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function report(error: unknown): Promise<void> {
    if (!(error instanceof PermissionDenied)) {
      system.haptic('error');
      await ask({
        title: "That didn't work",
        message: explain(error),
        answers: [],
        dismissLabel: 'OK',
      });
      return;
    }
    const [title, purpose] = PERMISSION_WORDS[error.permission];
    const wantsSettings = await ask({
      title,
      message: `To ${purpose}, allow it for Fondays in your phone's settings.`,
      answers: [{ value: true, label: 'Open Settings', variant: 'primary' }],
      dismissLabel: 'Not now',
    });
    if (wantsSettings) await system.openSettings();
  }

  async function run(work: () => Promise<unknown>): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    try {
      await work();
      return true;
    } catch (error) {
      void report(error);
      return false;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
