import { useEffect, useSyncExternalStore } from 'react';
import type { PhotoSize } from '@/domain/photos';
import type { Kind } from '@/domain/records/kinds';
import type { Entry } from '@/domain/records/record';
import type { Collection, LoadStatus } from '@/services/records/collection';
import { useApp } from './hooks';

export interface Loading {
  status: LoadStatus;
  retry(): void;
}

function useCollection(journalId: string, kind: Kind): Loading & { collection: Collection } {
  const collection = useApp().records.collection(journalId, kind);
  const status = useSyncExternalStore(collection.subscribe, () => collection.status);
  useEffect(() => loadQuietly(collection), [collection]);
  return { collection, status, retry: () => loadQuietly(collection) };
}

function loadQuietly(collection: Collection): void {
  // The failure shows through the collection's status.
  collection.load().catch(() => undefined);
}

/** A journal's records of one kind, latest first. Each keeps its identity until it changes. */
export function useEntries<K extends Kind>(
  journalId: string,
  kind: K,
): Loading & { entries: readonly Entry<K>[] } {
  const { collection, ...loading } = useCollection(journalId, kind);
  const entries = useSyncExternalStore(collection.subscribe, collection.entries);
  return { ...loading, entries: entries as readonly Entry<K>[] };
}

/** One record, unless it is deleted. Changes to others don't re-render the caller. */
export function useEntry<K extends Kind>(
  journalId: string,
  kind: K,
  id: string | null | undefined,
): Loading & { entry: Entry<K> | undefined } {
  const { collection, ...loading } = useCollection(journalId, kind);
  const record = useSyncExternalStore(collection.subscribe, () => collection.get(id ?? ''));
  return { ...loading, entry: record?.deletedAt === null ? (record as Entry<K>) : undefined };
}

/** Null until the file is on this device. */
export function usePhotoUri(id: string, size: PhotoSize): string | null {
  const { photos } = useApp();
  useEffect(() => void photos.watchUri(id, size), [photos, id, size]);
  return useSyncExternalStore(photos.subscribe, () => photos.uri(id, size));
}
