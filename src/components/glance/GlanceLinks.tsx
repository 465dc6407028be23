import type { ReactNode } from 'react';

export function GlanceLinks(): ReactNode {
  return null;
}
