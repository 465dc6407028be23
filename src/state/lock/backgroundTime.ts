import { hasElapsed, type ClockSample } from '@/domain/lock';
import type { Presence } from '@/services/device/system';
import type { Core } from '../core';

/** Calls `listener` at each change of presence. `hasTimedOut` is true after `timeoutMs` in the background. */
export function watchBackgroundTime(
  { services: { system }, onClose }: Core,
  timeoutMs: number,
  listener: (presence: Presence, hasTimedOut: boolean) => void,
): void {
  let backgroundedAt: ClockSample | undefined;
  onClose(
    system.presence.subscribe((presence) => {
      const now = { wall: system.now(), monotonic: performance.now() };
      if (presence === 'background') backgroundedAt ??= now;
      listener(
        presence,
        backgroundedAt !== undefined && hasElapsed(timeoutMs, backgroundedAt, now),
      );
      if (presence === 'active') backgroundedAt = undefined;
    }),
  );
}
