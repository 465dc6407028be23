import { useEffect, useMemo, useState } from 'react';
import { belongsIn } from '@/domain/records/kinds';
import type { Entry } from '@/domain/records/record';
import { matching, searchableText } from '@/domain/search';
import { fold } from '@/domain/text';
import { useApp } from '@/state/hooks';
import { useEntries, type Loading } from '@/state/recordHooks';
import { KIND_LOOKS, type ListedKind } from '../records/kindLooks';

export interface KindResults {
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
function useContent(journalId: string): Loading & { content: KindResults[] | undefined } {
  const { records } = useApp();
  const [content, setContent] = useState<KindResults[] | 'failed'>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const kinds = (Object.keys(KIND_LOOKS) as ListedKind[]).filter((kind) =>
      belongsIn(kind, journalId),
    );
    const read = () =>
      Promise.all(
        kinds.map(async (kind) => ({ kind, entries: await records.entries(journalId, kind) })),
      ).then(setContent, () => setContent('failed'));
    void read();
    return records.subscribe(read);
  }, [records, journalId, attempt]);

  const retry = () => setAttempt(attempt + 1);
  if (content === 'failed') return { status: content, content: undefined, retry };
  return { status: content ? 'ready' : 'loading', content, retry };
}

export function useSearch(
  journalId: string,
  words: readonly string[],
): Loading & { results: KindResults[] } {
  const { content, ...loading } = useContent(journalId);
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
