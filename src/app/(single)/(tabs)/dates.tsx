import type { ReactNode } from 'react';
import { Screen } from '@/ui/Screen';

export default function DatesRoute(): ReactNode {
  return <Screen title="Dates">{null}</Screen>;
}
