import { useCallback, useEffect, useState } from 'react';
import { explain } from '@/domain/problem';
import { useApp } from '@/state/hooks';

interface Outcome<Value> {
  value?: Value;
  failure?: string;
}

interface Fetched<Value> extends Outcome<Value> {
  refresh(): void;
}

/** The result of a memoised function. A refresh keeps the last one on show meanwhile. */
export function useFetched<Value>(fetch: () => Promise<Value>): Fetched<Value> {
  const [last, setLast] = useState<{ fetch: unknown; outcome: Outcome<Value> }>();
  const [turn, setTurn] = useState(0);

  useEffect(() => {
    let isWanted = true;
    const settle = (outcome: Outcome<Value>) => isWanted && setLast({ fetch, outcome });
    fetch().then(
      (value) => settle({ value }),
      (error: unknown) => settle({ failure: explain(error) }),
    );
    return () => void (isWanted = false);
  }, [fetch, turn]);

  const refresh = useCallback(() => setTurn((count) => count + 1), []);
  return { ...(last?.fetch === fetch && last.outcome), refresh };
}

/** The same for something worked out from records, which follows each write. */
export function useFromRecords<Value>(read: () => Promise<Value>): Fetched<Value> {
  const { records } = useApp();
  const fetched = useFetched(read);
  useEffect(() => records.subscribe(fetched.refresh), [records, fetched.refresh]);
  return fetched;
}
