import { useMemo } from 'react';
import { PERSONAL } from '@/domain/journals';
import { getDistinctName, matchPeople, rankPeople } from '@/domain/people';
import { useEntries } from '@/state/recordHooks';
import { useLastDates } from './useLastDates';

const MAX_PARTIAL_MATCHES = 4;

interface PersonSearch {
  /** Exact matches, then the top-ranked partial ones. A blank query matches everyone partially. */
  options: { id: string; label: string }[];
  exactMatchIds: string[];
  isLoading: boolean;
}

export function usePersonSearch(query: string): PersonSearch {
  const { entries: people, status } = useEntries(PERSONAL, 'person');
  const { lastDates, status: datesStatus } = useLastDates();
  const rankedPeople = useMemo(() => rankPeople(people, lastDates), [people, lastDates]);
  const results = useMemo(() => {
    const { exact, partial } = matchPeople(rankedPeople, query);
    return {
      options: [...exact, ...partial.slice(0, MAX_PARTIAL_MATCHES)].map((person) => ({
        id: person.id,
        label: getDistinctName(person, rankedPeople),
      })),
      exactMatchIds: exact.map(({ id }) => id),
    };
  }, [rankedPeople, query]);
  return { ...results, isLoading: status === 'loading' || datesStatus === 'loading' };
}
