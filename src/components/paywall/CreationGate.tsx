import { useState, type ReactNode } from 'react';
import type { Area } from '@/domain/entitlement';
import { useEntitlement } from '@/state/hooks';
import { goBack } from '@/ui/navigation';
import { Paywall } from './Paywall';

interface CreationGateProps {
  area: Area;
  children: ReactNode;
}

/** Shows the paywall in place of a screen that creates something. Once open, it stays open. */
export function CreationGate({ area, children }: CreationGateProps): ReactNode {
  const { active } = useEntitlement(area);
  const [wasActive, setWasActive] = useState(active);
  if (active && !wasActive) setWasActive(true);
  return wasActive ? children : <Paywall area={area} onDismiss={goBack} />;
}
