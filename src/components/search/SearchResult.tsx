import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { dayOf, type Entry } from '@/domain/records/record';
import { rulesOf } from '@/domain/records/kinds';
import { snippet } from '@/domain/search';
import { useApp } from '@/state/hooks';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { usePersonName } from '../people/usePersonName';
import { KIND_LOOKS, recordRoute, type ListedKind } from '../records/kindLooks';

interface SearchResultProps {
  entry: Entry<ListedKind>;
  words: readonly string[];
  readOnly: boolean;
}

export const SearchResult = memo(function SearchResult({
  entry,
  words,
  readOnly,
}: SearchResultProps): ReactNode {
  const { formats } = useApp();
  const { icon, tone, hasDetail } = KIND_LOOKS[entry.kind];
  const day = dayOf(entry);
  const personName = usePersonName('personId' in entry.data ? entry.data.personId : null);
  const details = [personName, day && formats.shortDay(day), snippet(entry, words)];
  return (
    <ListGroup>
      <ListRow
        title={rulesOf(entry.kind).headline?.(entry.data) ?? ''}
        detail={details.filter(Boolean).join(' · ')}
        lines={2}
        icon={icon}
        tone={tone}
        onPress={hasDetail || !readOnly ? () => router.navigate(recordRoute(entry)) : undefined}
      />
    </ListGroup>
  );
});
