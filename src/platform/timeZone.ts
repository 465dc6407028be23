import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

const getTimeZone = (): string | null => getCalendars()[0].timeZone;

/**
 * Hermes caches the local UTC offset per runtime, and React Native never resets that cache. After
 * a time zone change, only a new runtime gives `Date` the new zone. Drafts are already on disk.
 */
export function reloadOnTimeZoneChange(): void {
  const runtimeTimeZone = getTimeZone();
  AppState.addEventListener('change', (status) => {
    if (status === 'active' && getTimeZone() !== runtimeTimeZone) {
      void reloadAppAsync('The system time zone changed');
    }
  });
}
