// A plan has at most one event in this phone's calendar. Once added, the event follows the plan,
// whoever changes it: it moves with it, and is away while the plan is cancelled or deleted.
import pLimit from 'p-limit';
import { PLAN_LENGTH_MS } from '@/domain/plans';
import type { DataOf } from '@/domain/records/kinds';
import type { Revision } from '@/domain/records/record';
import type { CalendarEvent } from '@/services/device/calendar';
import type { Core } from './core';
import { openStored, type Watched } from './stored';

interface EventLink {
  eventId: string | null;
  /** The state of the plan that the calendar shows. */
  changeId: string;
}

type EventLinks = Record<string, EventLink | undefined>;

/** `behind`: the plan changed at a time when the calendar could not be written. */
type CalendarStanding = 'absent' | 'current' | 'behind';

export interface PlanCalendar {
  links: Watched<EventLinks>;
  standingOf(plan: Revision): CalendarStanding;
  /** Adds the plan's event, or brings it up to date. May throw `PermissionDenied`. */
  write(plan: Revision): Promise<void>;
}

/** A plan that was brought into another journal is still the same plan. */
function linkKey({ id, data }: Revision): string {
  return (data as { originId?: string } | null)?.originId ?? id;
}

/** A done plan's event is not rewritten, which would recreate one that the user has deleted. */
function isDone({ data, deletedAt }: Revision): boolean {
  return !deletedAt && (data as DataOf<'plan'>).status === 'done';
}

function eventFor({ data, deletedAt }: Revision): CalendarEvent | undefined {
  if (deletedAt) return undefined;
  const { title, startsAt, place, note, status } = data as DataOf<'plan'>;
  if (status === 'cancelled') return undefined;
  const start = new Date(startsAt);
  return { title, start, end: new Date(start.getTime() + PLAN_LENGTH_MS), place, note };
}

export async function openPlanCalendar(core: Core): Promise<PlanCalendar> {
  const { calendar, storage } = core.services;
  const links = await openStored<EventLinks>(storage, 'calendarEvents', {});
  const inTurn = pLimit(1);
  const linkOf = (plan: Revision) => links.getState()[linkKey(plan)];

  const write = (plan: Revision) =>
    inTurn(async () => {
      const knownId = linkOf(plan)?.eventId ?? null;
      const event = eventFor(plan);
      const eventId = event ? await calendar.save(event, knownId) : null;
      if (!event && knownId) await calendar.remove(knownId);
      try {
        await links.update({ [linkKey(plan)]: { eventId, changeId: plan.changeId } });
      } catch (error) {
        // An event that the app has no note of would be added again by the next try.
        if (eventId && eventId !== knownId) await calendar.remove(eventId);
        throw error;
      }
    });

  function standingOf(plan: Revision): CalendarStanding {
    const link = linkOf(plan);
    if (link && link.changeId !== plan.changeId && !isDone(plan)) return 'behind';
    return link?.eventId ? 'current' : 'absent';
  }

  core.records.subscribe((written) => {
    for (const record of written) {
      const isLivePlan = record.kind === 'plan' && core.edits.canEdit(record.journalId);
      if (!isLivePlan || standingOf(record) !== 'behind') continue;
      // A failure leaves it behind, and the plan's screen then offers to update the calendar.
      write(record).catch(() => undefined);
    }
  });

  return { links, standingOf, write };
}
