import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { useApp } from '@/state/hooks';

/** Opens a tapped reminder's screen. Reminders and widgets both target the current journal. */
export function GlanceLinks(): ReactNode {
  const { services, visiting } = useApp();
  useEffect(() => {
    const listening = new AbortController();
    services.glance.onReminderTapped((path) => {
      visiting.setState({ journalId: null });
      router.navigate(path);
    }, listening.signal);
    return () => listening.abort();
  }, [services, visiting]);
  useEffect(() => {
    // expo-router navigates to a widget's URL by itself.
    const subscription = Linking.addEventListener('url', () =>
      visiting.setState({ journalId: null }),
    );
    return () => subscription.remove();
  }, [visiting]);
  return null;
}
