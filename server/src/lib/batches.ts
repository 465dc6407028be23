// Most of a small statement's cost is its round trip and its commit. So requests that ask the same
// thing while the database is busy share the next statement. Nobody waits on an idle one.

type Run<Row> = (inputs: string) => Promise<Row[]>;

interface Asker<Row> {
  input: string;
  resolve(rows: Row[] | Promise<Row[]>): void;
}

const MOST_IN_A_BATCH = 200;
/** A longer input goes alone, so that it holds nobody up. */
const LONGEST_SHARED_INPUT = 8000;

/** `run` takes a JSON array, and marks each row with its input's place `n`, counted from 1. */
export function inBatches<Row extends { n: number }>(run: Run<Row>): Run<Row> {
  const queue: Asker<Row>[] = [];
  let isRunning = false;

  async function workOff(): Promise<void> {
    while (queue.length > 0) {
      const batch = queue.splice(0, MOST_IN_A_BATCH);
      const running = run(`[${batch.map(({ input }) => input).join()}]`);
      const answers = batch.map((): Row[] => []);
      try {
        for (const row of await running) answers[row.n - 1]?.push(row);
        batch.forEach(({ resolve }, index) => resolve(answers[index] ?? []));
      } catch {
        for (const { resolve } of batch) resolve(running);
      }
    }
    isRunning = false;
  }

  return (input) => {
    if (input.length > LONGEST_SHARED_INPUT) return run(`[${input}]`);
    if (!isRunning) setImmediate(workOff);
    isRunning = true;
    return new Promise((resolve) => queue.push({ input, resolve }));
  };
}
