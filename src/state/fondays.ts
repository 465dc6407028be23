import { openJournalOf } from '@/domain/journals';
import { wipeDevice } from '@/services/deviceFormat';
import type { Services } from '@/services/services';
import { openAccount, type Account } from './account/account';
import { openCore, type Core } from './core';
import { openGlance, type GlanceState } from './glance/glance';
import { openPrivacy, type Privacy } from './lock/privacy';
import { openPlanCalendar, type PlanCalendar } from './planCalendar';
import { followEntitlement } from './purchases';

/** One running app. Nothing here is global, so a test can run several side by side. */
export interface Fondays extends Core {
  account: Account;
  privacy: Privacy;
  glance: GlanceState;
  planCalendar: PlanCalendar;
  /** Begins the work that runs in the background, once the first screen is up. */
  start(): void;
  /**
   * Ends this instance, wipes the device and opens a new one, which `prepare` may set up before it
   * is shown.
   */
  eraseDevice(prepare?: (fresh: Fondays) => Promise<void>): Promise<void>;
}

/** Loads the small collections that Home shows above the fold, so that it renders in one pass. */
async function preloadHome({ settings, records }: Core): Promise<void> {
  const { journals } = settings.getState();
  const openJournalId = openJournalOf(journals)?.id ?? '';
  await Promise.all([
    ...journals.map(({ id }) => records.entries(id, 'couple')),
    // Home reports a read error of these itself, with a retry button.
    Promise.allSettled([
      records.entries(openJournalId, 'specialDay'),
      records.entries(openJournalId, 'plan'),
    ]),
  ]);
}

export async function openFondays(
  services: Services,
  onReplaced: (next: Promise<Fondays>) => void,
): Promise<Fondays> {
  const core = await openCore(services);
  const [account, privacy, planCalendar] = await Promise.all([
    openAccount(core),
    openPrivacy(core),
    openPlanCalendar(core),
    preloadHome(core),
  ]);
  const glance = await openGlance({ ...core, privacy });

  async function reopenErased(prepare?: (fresh: Fondays) => Promise<void>): Promise<Fondays> {
    core.close();
    await wipeDevice(services);
    const fresh = await openFondays(services, onReplaced);
    await prepare?.(fresh);
    return fresh;
  }

  return {
    ...core,
    account,
    privacy,
    glance,
    planCalendar,
    start() {
      core.onClose(core.clock.run());
      followEntitlement(core);
      privacy.start();
      account.start();
      glance.start();
    },
    async eraseDevice(prepare) {
      const next = reopenErased(prepare);
      onReplaced(next);
      await next;
    },
  };
}
