import { useMemo, useState, type ReactNode } from 'react';
import { searchWords } from '@/domain/search';
import { formatCount } from '@/domain/text';
import { useSetting } from '@/state/hooks';
import { useModeJournal } from '@/state/journalHooks';
import { ListScreen } from '@/ui/ListScreen';
import { createSection } from '@/ui/listSections';
import { TextBox } from '@/ui/TextField';
import { KIND_LOOKS } from '../records/kindLooks';
import { SearchResult } from './SearchResult';
import { useSearch } from './useSearch';

const WHAT_IS_FOUND = {
  couple: 'Memories, special days, plans, your bucket list and trips.',
  single: 'People, dates and plans, by name, place or note.',
};

export function SearchScreen(): ReactNode {
  const mode = useSetting('mode') ?? 'couple';
  const journal = useModeJournal();
  const [query, setQuery] = useState('');
  const words = useMemo(() => searchWords(query), [query]);
  const { results, ...loading } = useSearch(journal.id, words);
  const items = useMemo(
    () =>
      results.flatMap(({ kind, entries }) =>
        createSection(`${KIND_LOOKS[kind].group} · ${formatCount(entries.length)}`, entries),
      ),
    [results],
  );
  const nothing =
    words.length > 0
      ? { title: 'Nothing found', message: 'Try another word, or just the start of one.' }
      : { title: 'Find any day', message: WHAT_IS_FOUND[mode] };
  return (
    <ListScreen
      title="Search"
      toolbar={
        <TextBox
          label="Search your journal"
          placeholder="A word, a name, a place"
          inputMode="search"
          autoFocus
          autoCorrect={false}
          clearButtonMode="while-editing"
          value={query}
          onChange={setQuery}
        />
      }
      loading={loading}
      view={query}
      items={items}
      renderItem={(entry) => (
        <SearchResult entry={entry} words={words} readOnly={journal.readOnly} />
      )}
      empty={{ icon: 'search-outline', tone: 'sky', ...nothing }}
    />
  );
}
