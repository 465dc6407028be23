import type { ReactNode } from 'react';
import { Screen } from '@/ui/Screen';

export default function GameRoute(): ReactNode {
  return <Screen title="Game">{null}</Screen>;
}
