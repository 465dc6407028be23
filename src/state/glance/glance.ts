import type { Core } from '../core';
import type { Privacy } from '../lock/privacy';

export interface GlanceState {
  start(): void;
}

export async function openGlance(core: Core & { privacy: Privacy }): Promise<GlanceState> {
  return { start: () => void core.services.glance.clear() };
}
