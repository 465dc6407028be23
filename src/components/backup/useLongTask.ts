import { useEffect, useRef, useState } from 'react';
import { explain, Problem } from '@/domain/problem';
import type { OnProgress } from '@/services/backup/archive';
import { useApp } from '@/state/hooks';

const RENDER_INTERVAL_MS = 100;

interface TaskOptions {
  title: string;
  /** The task runs only while the vault is open. `TaskScreen` shows the vault's check. */
  needsVault: boolean;
}

export interface TaskProgress extends TaskOptions {
  done: number;
  total: number;
}

interface LongTask {
  /** Null while nothing runs. */
  progress: TaskProgress | null;
  /** The message of the last run's error. */
  failure: string | null;
  /** Returns undefined if `operation` failed or was stopped, or if another is running. */
  run<Result>(
    options: TaskOptions,
    operation: (onProgress: OnProgress) => Promise<Result>,
  ): Promise<Result | undefined>;
  stop(): void;
}

/**
 * Runs an operation that can take minutes. Unmounting stops it. It pauses while the app is locked,
 * because an export's share sheet would otherwise open above the lock screen.
 */
export function useLongTask(): LongTask {
  const {
    services: { system },
    privacy,
  } = useApp();
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  const run: LongTask['run'] = async (options, operation) => {
    if (controller.current) return undefined;
    controller.current = new AbortController();
    const { signal } = controller.current;
    let renderedAt = 0;

    async function onProgress(done: number, total: number): Promise<void> {
      if (Math.abs(system.now() - renderedAt) >= RENDER_INTERVAL_MS) {
        setProgress({ ...options, done, total });
        // A phone's file calls can resolve without yielding to the event loop.
        await new Promise((resolve) => setTimeout(resolve, 0));
        renderedAt = system.now();
      }
      await privacy.waitUntilUnlocked({ needsVault: options.needsVault, signal });
      if (signal.aborted) throw new Problem('Stopped.');
    }

    try {
      setFailure(null);
      await onProgress(0, 1);
      return await operation(onProgress);
    } catch (error) {
      if (!signal.aborted) {
        system.haptic('error');
        setFailure(explain(error));
      }
      return undefined;
    } finally {
      controller.current = null;
      setProgress(null);
    }
  };

  return { progress, failure, run, stop: () => controller.current?.abort() };
}
