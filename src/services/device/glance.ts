import type { Reminder } from '@/domain/glance/reminders';
import type { WidgetSnapshot } from '@/domain/glance/snapshot';

/** What shows of the journal outside the app. */
export interface Glance {
  /** Null gives every widget its empty state. */
  showWidgets(snapshot: WidgetSnapshot | null): Promise<void>;
  mayRemind(): Promise<boolean>;
  /** May throw `PermissionDenied`. */
  askToRemind(): Promise<void>;
  /** Replaces those that are pending. */
  setReminders(reminders: readonly Reminder[]): Promise<void>;
  /** Hears each tap once, the one that launched the app included. */
  onReminderTapped(listener: (path: string) => void, until: AbortSignal): void;
  onMidnight(listener: () => void, until: AbortSignal): void;
  /** Removes every reminder, the widgets' snapshot and any copy kept for sharing. Never rejects. */
  clear(): Promise<void>;
}
