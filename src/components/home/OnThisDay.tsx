import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { yearOf } from '@/domain/days';
import { onThisDay } from '@/domain/onThisDay';
import { counted } from '@/domain/text';
import { useToday } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { useEntries } from '@/state/recordHooks';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { Photo } from '@/ui/Photo';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { recordRoute } from '../records/kindLooks';

export function OnThisDay(): ReactNode {
  const today = useToday();
  const { entries } = useEntries(useJournal().id, 'memory');
  const memory = useMemo(() => onThisDay(entries, today), [entries, today]);
  if (!memory) return null;
  const { title, date, note, photoIds } = memory.data;
  return (
    <Section title="On this day">
      <Card padding="xs" gap="none" onPress={() => router.navigate(recordRoute(memory))}>
        {photoIds[0] ? <Photo id={photoIds[0]} size="full" ratio={1.8} /> : null}
        <Column padding="lg" gap="xs">
          <Text variant="label" tone="blush">
            {counted(yearOf(today) - yearOf(date), 'year')} ago
          </Text>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {note ? (
            <Text variant="caption" soft numberOfLines={2}>
              {note}
            </Text>
          ) : null}
        </Column>
      </Card>
    </Section>
  );
}
