export type TakeTurn = <Result>(key: string, work: () => Promise<Result>) => Promise<Result>;

/** Runs work with the same key one after another, within this process. */
export function turnTaker(): TakeTurn {
  const lastInLine = new Map<string, Promise<unknown>>();
  return (key, work) => {
    const turn = lastInLine.get(key)?.then(work, work) ?? work();
    lastInLine.set(key, turn);
    return turn.finally(() => lastInLine.get(key) === turn && lastInLine.delete(key));
  };
}
