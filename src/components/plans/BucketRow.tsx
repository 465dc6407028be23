import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { localDay, toInstant } from '@/domain/days';
import type { Entry } from '@/domain/records/record';
import { useApp, useToday } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { radius, size, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { IconTile } from '@/ui/tiles';
import { Touchable } from '@/ui/Touchable';
import { useAttempt } from '@/ui/useAttempt';
import { recordRoute } from '../records/kindLooks';
import { BUCKET_CATEGORIES } from './bucketCategories';
import { useMemoryOffer } from './useMemoryOffer';

type ItemProps = { item: Entry<'bucketItem'> };

export const BucketRow = memo(function BucketRow({ item }: ItemProps): ReactNode {
  const { formats } = useApp();
  const { readOnly } = useJournal();
  const { title, kind, done, doneAt } = item.data;
  const { icon, tone } = BUCKET_CATEGORIES[kind];
  return (
    <ListGroup>
      <Row gap="none" align="stretch">
        {!readOnly && <Tick item={item} />}
        <Column fill>
          <ListRow
            title={title}
            detail={done && doneAt ? formats.day(localDay(doneAt)) : undefined}
            trailing={<IconTile icon={icon} tone={done ? 'neutral' : tone} />}
            onPress={readOnly ? undefined : () => router.navigate(recordRoute(item))}
          />
        </Column>
      </Row>
    </ListGroup>
  );
});

function Tick({ item }: ItemProps): ReactNode {
  const styles = useStyles();
  const { edits, services } = useApp();
  const today = useToday();
  const { run } = useAttempt();
  const offerMemory = useMemoryOffer();
  const { title, done } = item.data;

  async function toggle(): Promise<void> {
    const doneAt = done ? null : toInstant(services.system.now());
    const saved = await run(() => edits.save(item, { done: !done, doneAt }));
    if (saved && !done) await offerMemory({ from: item.id, title, date: today });
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={`Done: ${title}`}
      aria-checked={done}
      onPress={toggle}
      style={styles.target}
    >
      <View style={[styles.ring, done && styles.ticked]}>
        {done && <Icon name="checkmark" tone="sage" />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  target: { width: size.touch, paddingLeft: space.md, justifyContent: 'center' },
  ring: {
    width: space.xxl,
    height: space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: theme.softText,
  },
  ticked: { backgroundColor: theme.tones.sage.fill, borderColor: theme.tones.sage.text },
}));
