import { useMemo, type ReactNode } from 'react';
import { counted } from '@/domain/text';
import { useJournal } from '@/state/journalHooks';
import { useEntries } from '@/state/recordHooks';
import { ListScreen } from '@/ui/ListScreen';
import { insertYearTitles } from '@/ui/listSections';
import { addAction, KIND_LOOKS } from '../records/kindLooks';
import { MemoryCard } from './MemoryCard';

export function MemoryGrid(): ReactNode {
  const journal = useJournal();
  const { entries, ...loading } = useEntries(journal.id, 'memory');
  const items = useMemo(() => insertYearTitles(entries, ({ data }) => data.date), [entries]);
  return (
    <ListScreen
      overline={entries.length > 0 ? counted(entries.length, 'moment') : 'Your story'}
      title="Memories"
      action={journal.readOnly ? undefined : addAction('memory')}
      loading={loading}
      items={items}
      columns={2}
      renderItem={(memory) => <MemoryCard memory={memory} />}
      empty={{
        ...KIND_LOOKS.memory,
        title: journal.readOnly ? 'No memories here' : 'Add your first memory',
        message: 'A photo and a few words are all it takes to bring a day back.',
      }}
    />
  );
}
