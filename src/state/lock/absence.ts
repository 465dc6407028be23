import { hasElapsed, type Clocks } from '@/domain/lock';
import type { Presence } from '@/services/device/system';
import type { Core } from '../core';

type Listener = (presence: Presence, wasAwayFor: (ms: number) => boolean) => void;

/** Reports each change of presence, with how long the app has been in the background. */
export function watchAbsence({ services: { system }, onClose }: Core, listener: Listener): void {
  let leftAt: Clocks | undefined;
  onClose(
    system.presence.subscribe((presence) => {
      const now = { wall: system.now(), steady: performance.now() };
      if (presence === 'background') leftAt ??= now;
      listener(presence, (ms) => leftAt !== undefined && hasElapsed(ms, leftAt, now));
      if (presence === 'active') leftAt = undefined;
    }),
  );
}
