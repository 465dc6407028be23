import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import type { Entry } from '@/domain/records/record';
import { useApp } from '@/state/hooks';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Cover } from '@/ui/Cover';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { recordRoute } from '../records/kindLooks';

export const MemoryCard = memo(function MemoryCard({
  memory,
}: {
  memory: Entry<'memory'>;
}): ReactNode {
  const { formats } = useApp();
  const { title, date, note, photoIds } = memory.data;
  return (
    <Card
      fill
      padding="xs"
      gap="none"
      label={`${title}, ${formats.day(date)}`}
      onPress={() => router.navigate(recordRoute(memory))}
    >
      <Cover photoId={photoIds[0]} ratio={1} seed={memory.id} icon="heart-outline" words={note}>
        {photoIds.length > 1 && (
          <Chip tone="onPhoto" icon="copy-outline" label={`${photoIds.length}`} />
        )}
      </Cover>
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
