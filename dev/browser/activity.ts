import type { StoreApi } from 'zustand/vanilla';
import { PHONE_NAME, sharedState } from './controls';

const LINES_KEPT = 20;

/** What a phone was asked to do that a browser can't show, newest first. */
export function activityOf(phone: string): StoreApi<{ lines: string[] }> {
  return sharedState(phone, 'activity', { lines: [] as string[] });
}

const activity = activityOf(PHONE_NAME);

export function logActivity(line: string): void {
  activity.setState(({ lines }) => ({ lines: [line, ...lines].slice(0, LINES_KEPT) }));
}
