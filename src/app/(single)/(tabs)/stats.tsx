import type { ReactNode } from 'react';
import { Screen } from '@/ui/Screen';

export default function StatsRoute(): ReactNode {
  return <Screen title="Stats">{null}</Screen>;
}
