import { useEffect, useState } from 'react';
import { summariseExport, type ExportSummary } from '@/state/backup/export';
import { useApp } from '@/state/hooks';

const THROTTLE_MS = 2000;

/** Updates as records and photos arrive. Undefined while loading, and after a failed read. */
export function useExportSummary(): ExportSummary | undefined {
  const app = useApp();
  const [summary, setSummary] = useState<ExportSummary>();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function refreshSummary(): void {
      timer = undefined;
      summariseExport(app).then(setSummary, () => setSummary(undefined));
    }
    function scheduleRefresh(): void {
      timer ??= setTimeout(refreshSummary, THROTTLE_MS);
    }
    const subscriptions = [
      app.records.subscribe(scheduleRefresh),
      app.photos.subscribe(scheduleRefresh),
    ];
    refreshSummary();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      clearTimeout(timer);
    };
  }, [app]);
  return summary;
}
