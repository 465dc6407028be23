import { useEffect, useRef, useState } from 'react';
import { explain, Problem } from '@/domain/problem';
import type { OnProgress } from '@/services/backup/archive';
import { useApp } from '@/state/hooks';

const DRAW_EVERY_MS = 100;

export interface Progress {
  title: string;
  done: number;
  total: number;
}

export interface LongTask {
  /** Null while nothing runs. */
  progress: Progress | null;
  /** Why the last run failed. */
  failure: string | null;
  /** Gives undefined if the work failed or was stopped, or if other work is under way. */
  run<Result>(
    title: string,
    work: (onProgress: OnProgress) => Promise<Result>,
  ): Promise<Result | undefined>;
  stop(): void;
}

/** Work that can take minutes. Leaving the screen stops it. */
export function useLongTask(): LongTask {
  const { system } = useApp().services;
  const [progress, setProgress] = useState<Progress | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const run: LongTask['run'] = async (title, work) => {
    if (running.current) return undefined;
    const { signal } = (running.current = new AbortController());
    let drawnAt = 0;
    async function onProgress(done: number, total: number): Promise<void> {
      if (signal.aborted) throw new Problem('Stopped.');
      if (Math.abs(system.now() - drawnAt) < DRAW_EVERY_MS) return;
      setProgress({ title, done, total });
      // A phone's file calls can finish without ever giving the screen a turn.
      await new Promise((resume) => setTimeout(resume, 0));
      drawnAt = system.now();
    }
    try {
      setFailure(null);
      await onProgress(0, 1);
      return await work(onProgress);
    } catch (error) {
      if (!signal.aborted) {
        system.haptic('error');
        setFailure(explain(error));
      }
      return undefined;
    } finally {
      running.current = null;
      setProgress(null);
    }
  };

  return { progress, failure, run, stop: () => running.current?.abort() };
}
