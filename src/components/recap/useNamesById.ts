import { useMemo } from 'react';
import { PERSONAL } from '@/domain/journals';
import type { Entry } from '@/domain/records/record';
import { useApp } from '@/state/hooks';
import { useEntries, type Loading } from '@/state/recordHooks';

/** Every person's name, including those under Recently deleted. Undefined until they have loaded. */
export function useNamesById(): Loading & { namesById: ReadonlyMap<string, string> | undefined } {
  const collection = useApp().records.collection(PERSONAL, 'person');
  const { entries, ...loading } = useEntries(PERSONAL, 'person');
  const isLoaded = loading.status === 'ready' || loading.status === 'damaged';
  const namesById = useMemo(() => {
    if (!isLoaded) return undefined;
    const deleted = collection.all().filter(({ deletedAt, data }) => deletedAt && data);
    const people = [...entries, ...(deleted as Entry<'person'>[])];
    return new Map(people.map(({ id, data }) => [id, data.name]));
  }, [isLoaded, collection, entries]);
  return { ...loading, namesById };
}
