import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import type { Entry } from '@/domain/records/record';
import { useApp } from '@/state/hooks';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { recordRoute } from '../records/kindLooks';
import { MemoryCover } from './MemoryCover';

export const MemoryCard = memo(function MemoryCard({
  memory,
}: {
  memory: Entry<'memory'>;
}): ReactNode {
  const { formats } = useApp();
  const { title, date } = memory.data;
  return (
    <Card
      fill
      padding="xs"
      gap="none"
      label={`${title}, ${formats.day(date)}`}
      onPress={() => router.navigate(recordRoute(memory))}
    >
      <MemoryCover memory={memory} />
      <Column gap="xxs" padding="md">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" soft>
          {formats.shortDay(date)}
        </Text>
      </Column>
    </Card>
  );
});
