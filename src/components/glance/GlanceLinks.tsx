import { router, usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useApp } from '@/state/hooks';

/** Opens the screen of a tapped reminder. */
export function GlanceLinks(): ReactNode {
  const { services, visiting } = useApp();
  // A launch redirects to its first screen, which would replace one that was opened sooner.
  const hasLanded = usePathname() !== '/';
  useEffect(() => {
    if (!hasLanded) return undefined;
    const listening = new AbortController();
    services.glance.onReminderTapped((path) => {
      visiting.setState({ journalId: null });
      router.navigate(path);
    }, listening.signal);
    return () => listening.abort();
  }, [services, visiting, hasLanded]);
  return null;
}
