import type { StoreApi } from 'zustand/vanilla';
import type { Reminder } from '@/domain/glance/reminders';
import type { WidgetSnapshot } from '@/domain/glance/snapshot';
import type { Glance } from '@/services/device/glance';
import { controls, PHONE_NAME, sharedState } from './controls';
import { demand } from './permissions';

interface Outside {
  snapshot: WidgetSnapshot | null;
  reminders: readonly Reminder[];
  /** The path of a reminder that was tapped and has not been opened yet. */
  tapped: string | null;
}

const NOTHING: Outside = { snapshot: null, reminders: [], tapped: null };

/** What a phone would hold for its widgets and notifications. */
export function outsideOf(phone: string): StoreApi<Outside> {
  return sharedState(phone, 'glance', NOTHING);
}

const outside = outsideOf(PHONE_NAME);

export const glance: Glance = {
  showWidgets: async (snapshot) => outside.setState({ snapshot }),
  mayRemind: async () => !controls.getState().denied.includes('notifications'),
  askToRemind: async () => demand('notifications'),
  setReminders: async (reminders) => outside.setState({ reminders }),
  onReminderTapped(listener, until) {
    function deliver({ tapped }: Outside): void {
      if (tapped === null) return;
      outside.setState({ tapped: null });
      listener(tapped);
    }
    until.addEventListener('abort', outside.subscribe(deliver));
    deliver(outside.getState());
  },
  // The app's own clock sees midnight too.
  onMidnight: () => undefined,
  clear: async () => outside.setState(NOTHING),
};
