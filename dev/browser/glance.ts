import type { Glance } from '@/services/device/glance';

export const glance: Glance = { clear: async () => undefined };
