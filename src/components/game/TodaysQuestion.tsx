import type { ReactNode } from 'react';
import { useToday } from '@/state/hooks';
import { Section } from '@/ui/Section';
import { RoundRow } from './RoundRow';

export function TodaysQuestion(): ReactNode {
  return (
    <Section title="Today's question">
      <RoundRow date={useToday()} />
    </Section>
  );
}
