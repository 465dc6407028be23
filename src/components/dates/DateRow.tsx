import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { formatSpent } from '@/domain/money/writing';
import { kinds } from '@/domain/records/kinds';
import type { Entry } from '@/domain/records/record';
import { useApp } from '@/state/hooks';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { DayTile } from '@/ui/tiles';
import { usePersonName } from '../people/usePersonName';
import { recordRoute } from '../records/kindLooks';
import { FeelingFace } from './FeelingFace';

interface DateRowProps {
  date: Entry<'dateLog'>;
  /** On a person's screen, which shows the name already and has no month titles. */
  ofOnePerson?: boolean;
}

export const DateRow = memo(function DateRow({ date, ofOnePerson }: DateRowProps): ReactNode {
  const { locale } = useApp().services.system.region;
  const { data } = date;
  const name = usePersonName(data.personId);
  const details = [ofOnePerson ? data.date.slice(0, 4) : data.place, formatSpent(data, locale)];
  return (
    <ListGroup>
      <ListRow
        title={(ofOnePerson && kinds.dateLog.headline?.(data)) || name}
        detail={details.filter(Boolean).join(' · ')}
        lines={2}
        leading={<DayTile day={data.date} />}
        trailing={<FeelingFace feeling={data.feeling} size="small" />}
        onPress={() => router.navigate(recordRoute(date))}
      />
    </ListGroup>
  );
});
