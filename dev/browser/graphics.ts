import type { Graphics } from '@/services/device/graphics';

export const graphics: Graphics = { prepare: async () => ({ fallbackFontUris: [] }) };
