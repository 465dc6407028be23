import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { formatSpent } from '@/domain/money/writing';
import { kinds } from '@/domain/records/kinds';
import type { Entry } from '@/domain/records/record';
import { useApp } from '@/state/hooks';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Photo } from '@/ui/Photo';
import { DayTile } from '@/ui/tiles';
import { usePersonName } from '../people/usePersonName';
import { recordRoute } from '../records/kindLooks';
import { FeelingFace } from './FeelingFace';

interface DateRowProps {
  date: Entry<'dateLog'>;
  /** For a screen that is already about the person. */
  withoutPerson?: boolean;
}

const COVER_RATIO = 2.6;

export const DateRow = memo(function DateRow({ date, withoutPerson }: DateRowProps): ReactNode {
  const { locale } = useApp().services.system.region;
  const { data } = date;
  const [coverId] = data.photoIds;
  const name = usePersonName(data.personId);
  const details = [withoutPerson ? data.feelingTag : data.place, formatSpent(data, locale)];
  return (
    <Card padding="xs" gap="none" onPress={() => router.navigate(recordRoute(date))}>
      {coverId ? <Photo id={coverId} ratio={COVER_RATIO} /> : null}
      <ListRow
        title={(withoutPerson && kinds.dateLog.headline?.(data)) || name}
        detail={details.filter(Boolean).join(' · ')}
        lines={2}
        leading={<DayTile day={data.date} />}
        trailing={<FeelingFace feeling={data.feeling} size="small" />}
      />
    </Card>
  );
});
