import type { ReactNode } from 'react';
import { Screen } from '@/ui/Screen';

export default function TripsRoute(): ReactNode {
  return <Screen title="Trips">{null}</Screen>;
}
