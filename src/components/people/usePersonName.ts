import { PERSONAL } from '@/domain/journals';
import { UNKNOWN_PERSON } from '@/domain/people';
import { useEntry } from '@/state/recordHooks';

/** "Unknown person" once they are deleted. Empty while people load, and without an id. */
export function usePersonName(id: string | null | undefined): string {
  const { entry, status } = useEntry(PERSONAL, 'person', id);
  return entry?.data.name ?? (id && status !== 'loading' ? UNKNOWN_PERSON : '');
}
