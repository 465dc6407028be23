import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { countdown } from '@/domain/formats';
import type { Occasion } from '@/domain/specialDays';
import { useApp } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { ListRow } from '@/ui/ListRow';
import { DayTile } from '@/ui/tiles';
import { editorRoute } from '../records/kindLooks';

const TONES = { specialDay: 'cream', anniversary: 'blush', dayCount: 'lilac' } as const;

export function OccasionRow({ source, id, title, date, daysAway }: Occasion): ReactNode {
  const { formats } = useApp();
  const { readOnly } = useJournal();
  const isAhead = daysAway >= 0 && !readOnly;
  const isEditable = source === 'specialDay' && !readOnly;
  const edit = () => router.navigate(editorRoute('specialDay', { id }));
  return (
    <ListRow
      title={title}
      detail={isAhead ? countdown(daysAway) : formats.day(date)}
      {...(isEditable && { lines: 2, onPress: edit })}
      leading={<DayTile day={date} tone={isAhead ? TONES[source] : 'neutral'} />}
    />
  );
}
