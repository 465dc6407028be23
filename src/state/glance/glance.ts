import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import {
  NO_REMINDERS,
  remindersFor,
  type Reminder,
  type ReminderChoices,
} from '@/domain/glance/reminders';
import type { WidgetSnapshot } from '@/domain/glance/snapshot';
import type { Core } from '../core';
import type { Privacy } from '../lock/privacy';
import { openStored, type Stored, type Watched } from '../stored';
import { readSnapshot, SNAPSHOT_KINDS } from './readSnapshot';

// Gathers a burst of writes into one update, and lets a launch draw its first screen in peace.
const GATHER_MS = 600;

export interface GlanceChoices extends ReminderChoices {
  titlesWhileLocked: boolean;
}

interface Shown {
  /** Undefined until they have been read. */
  choices?: GlanceChoices;
  snapshot: WidgetSnapshot | null;
  reminders: Reminder[];
  /** Reminders are on here, and off in the phone's settings. */
  isBlocked: boolean;
}

export interface GlanceState {
  shown: Watched<Shown>;
  /** Brings widgets and reminders up to date. It happens by itself after every change. */
  refresh(): Promise<void>;
  /** Turning a reminder on asks for permission, and may throw `PermissionDenied`. */
  choose(change: Partial<GlanceChoices>): Promise<void>;
  start(): void;
}

const DEFAULT_CHOICES: GlanceChoices = { ...NO_REMINDERS, titlesWhileLocked: false };

/** Gives a function that sends only if `content` differs from what was last sent in full. */
function onlyChanges(): (content: unknown, send: () => Promise<void>) => Promise<void> {
  let sent: string | undefined;
  return async (content, send) => {
    const text = JSON.stringify(content);
    if (text === sent) return;
    sent = undefined;
    await send();
    sent = text;
  };
}

export async function openGlance(core: Core & { privacy: Privacy }): Promise<GlanceState> {
  const { glance, storage, system } = core.services;
  const lock = core.privacy.lock.status;
  const shown = createStore<Shown>(() => ({ snapshot: null, reminders: [], isBlocked: false }));
  const [sendWidgets, sendReminders] = [onlyChanges(), onlyChanges()];
  const inTurn = pLimit(1);
  const lifetime = new AbortController();
  core.onClose(() => lifetime.abort());

  let saved: Stored<GlanceChoices> | undefined;
  const savedChoices = async () => (saved ??= await openStored(storage, 'glance', DEFAULT_CHOICES));

  async function publish(): Promise<void> {
    const stored = await savedChoices();
    const choices = stored.getState();
    const wantsReminders = choices.specialDays || choices.plans;
    const isBlocked = wantsReminders && !(await glance.mayRemind().catch(() => true));
    const hideTitles = lock.getState().enabled && !choices.titlesWhileLocked;
    const snapshot = await readSnapshot(core, hideTitles);
    const reminders = snapshot && !isBlocked ? remindersFor(snapshot, choices) : [];
    if (lifetime.signal.aborted) return;
    shown.setState({ choices: stored.getState(), snapshot, reminders, isBlocked });
    // In another zone the same snapshot has other midnights.
    const zone = new Date(system.now()).getTimezoneOffset();
    const day = core.clock.getState().today;
    await Promise.allSettled([
      sendWidgets({ ...snapshot, writtenAt: [day, zone] }, () => glance.showWidgets(snapshot)),
      sendReminders(reminders, () => glance.setReminders(reminders)),
    ]);
  }

  const refresh = () => inTurn(publish);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshNow(): void {
    clearTimeout(timer);
    timer = undefined;
    // The next change, or return to the app, tries again.
    refresh().catch(() => undefined);
  }
  const refreshSoon = () => void (timer ??= setTimeout(refreshNow, GATHER_MS));

  return {
    shown,
    refresh,
    async choose(change) {
      if (change.specialDays || change.plans) await glance.askToRemind();
      const choices = saved ?? (await inTurn(savedChoices));
      await choices.update(change);
      shown.setState({ choices: choices.getState() });
      refreshNow();
    },
    start() {
      [
        core.records.subscribe((written) => {
          // A removal lists no record.
          if (written.length === 0 || written.some(({ kind }) => SNAPSHOT_KINDS.includes(kind))) {
            refreshSoon();
          }
        }),
        core.settings.subscribe((now, before) => {
          if (now.mode !== before.mode || now.journals !== before.journals) refreshSoon();
        }),
        lock.subscribe((now, before) => now.enabled !== before.enabled && refreshNow()),
        core.clock.subscribe((now, before) => now.today !== before.today && refreshSoon()),
        // No timer runs once the app has left the screen.
        system.presence.subscribe((presence) =>
          presence === 'active' ? refreshSoon() : timer && refreshNow(),
        ),
        () => clearTimeout(timer),
      ].forEach(core.onClose);
      glance.onMidnight(refreshNow, lifetime.signal);
      refreshSoon();
    },
  };
}
