import type { ReactNode } from 'react';
import { Screen } from '@/ui/Screen';

export default function PlansRoute(): ReactNode {
  return <Screen title="Plans">{null}</Screen>;
}
