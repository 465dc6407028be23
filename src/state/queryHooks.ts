import { useCallback, useEffect, useState } from 'react';
import { explain } from '@/domain/problem';
import { useApp } from './hooks';
import type { Loading } from './recordHooks';

interface QueryResult<Value> {
  value?: Value;
  /** The error message, if the query rejected. */
  failure?: string;
}

interface Query<Value> extends QueryResult<Value> {
  loading: Loading;
  refresh(): void;
}

/** The result of `query`, which must be memoised. The previous result stays during a refresh. */
export function useQuery<Value>(query: () => Promise<Value>): Query<Value> {
  const [latest, setLatest] = useState<{ query: unknown; result: QueryResult<Value> }>();
  const [refreshCount, setRefreshCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const storeResult = (result: QueryResult<Value>) => isCurrent && setLatest({ query, result });
    query().then(
      (value) => storeResult({ value }),
      (error: unknown) => storeResult({ failure: explain(error) }),
    );
    return () => void (isCurrent = false);
  }, [query, refreshCount]);

  const refresh = useCallback(() => setRefreshCount((count) => count + 1), []);
  if (latest?.query !== query) return { refresh, loading: { status: 'loading', retry: refresh } };
  const status = latest.result.failure ? 'failed' : 'ready';
  return { ...latest.result, refresh, loading: { status, retry: refresh } };
}

/** Like `useQuery`, and runs `query` again after each write to the record store. */
export function useRecordsQuery<Value>(query: () => Promise<Value>): Query<Value> {
  const { records } = useApp();
  const result = useQuery(query);
  useEffect(() => records.subscribe(result.refresh), [records, result.refresh]);
  return result;
}
