import { useEffect, useState } from 'react';
import type { Services } from '@/services/services';
import { openFondays, type Fondays } from './fondays';

interface Launch {
  app?: Fondays;
  error?: Error;
}

/** Opens the app, runs it while mounted, and follows it to its successor after an erase. */
export function useLaunch(services: Services): Launch & { retry(): void } {
  const [launch, setLaunch] = useState<Launch>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    function follow(opening: Promise<Fondays>): void {
      opening.then(
        (app) => setLaunch({ app }),
        (error: Error) => setLaunch({ error }),
      );
    }
    follow(
      openFondays(services, (successor) => {
        setLaunch({});
        follow(successor);
      }),
    );
  }, [services, attempt]);

  const { app } = launch;
  useEffect(() => {
    app?.start();
    return app?.close;
  }, [app]);

  return { ...launch, retry: () => setAttempt(attempt + 1) };
}
