import type { Core } from '../core';

export interface Privacy {
  start(): void;
}

export async function openPrivacy(core: Core): Promise<Privacy> {
  return { start: () => void core.services.screenGuard.setCovered(false) };
}
