import { useCallback, useEffect, useMemo } from 'react';
import { belongsIn } from '@/domain/records/kinds';
import type { Entry } from '@/domain/records/record';
import { matching, searchableText } from '@/domain/search';
import { fold } from '@/domain/text';
import type { RecordStore } from '@/services/records/recordStore';
import { useApp } from '@/state/hooks';
import { useRecordsQuery } from '@/state/queryHooks';
import { useEntries, type Loading } from '@/state/recordHooks';
import { KIND_LOOKS, type ListedKind } from '../records/kindLooks';

interface KindResults {
  kind: ListedKind;
  entries: readonly Entry<ListedKind>[];
}

const PREPARED_AT_A_TIME = 400;

/** Folds the records' text in small steps, ahead of the first keystroke. */
function prepare(entries: readonly Entry<ListedKind>[]): () => void {
  let done = 0;
  const timer = setInterval(() => {
    entries.slice(done, (done += PREPARED_AT_A_TIME)).forEach(searchableText);
    if (done >= entries.length) clearInterval(timer);
  }, 0);
  return () => clearInterval(timer);
}

/** All of a journal's content, by kind. */
function readContent(records: RecordStore, journalId: string): Promise<KindResults[]> {
  const kinds = (Object.keys(KIND_LOOKS) as ListedKind[]).filter((kind) =>
    belongsIn(kind, journalId),
  );
  return Promise.all(
    kinds.map(async (kind) => ({ kind, entries: await records.entries(journalId, kind) })),
  );
}

export function useSearch(
  journalId: string,
  words: readonly string[],
): Loading & { results: KindResults[] } {
  const { records } = useApp();
  const { value: content, loading } = useRecordsQuery(
    useCallback(() => readContent(records, journalId), [records, journalId]),
  );
  const people = useEntries(journalId, 'person').entries;
  const names = useMemo(
    () => new Map(people.map(({ id, data }) => [id, fold(data.name)])),
    [people],
  );
  useEffect(() => content && prepare(content.flatMap(({ entries }) => entries)), [content]);
  const results = useMemo(
    () =>
      content?.map(({ kind, entries }) => ({ kind, entries: matching(entries, words, names) })) ??
      [],
    [content, words, names],
  );
  return { ...loading, results };
}
