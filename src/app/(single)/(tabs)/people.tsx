import type { ReactNode } from 'react';
import { Screen } from '@/ui/Screen';

export default function PeopleRoute(): ReactNode {
  return <Screen title="People">{null}</Screen>;
}
