// All that widgets and reminders may know. What must stay private is left out here, so nothing
// further on can show it.
import { daysTogether, localDay, plusDays, toInstant, type Day, type Instant } from '../days';
import type { Region } from '../formats';
import type { Mode } from '../journals';
import { formatCoupleNames } from '../names';
import { plansByStage, UNTITLED_PLAN } from '../plans';
import type { DataOf } from '../records/kinds';
import type { Entry } from '../records/record';
import { comingOccasions, type Occasion } from '../specialDays';

const EVENTS_KEPT = 100;
const DAYS_LOOKED_AHEAD = 2000;
// `comingOccasions` is complete for the next year, so a shorter step misses none.
const DAYS_PER_LOOK = 200;

type ComingDay = Pick<Occasion, 'id' | 'title' | 'date'>;

interface ComingPlan {
  id: string;
  title: string;
  startsAt: Instant;
}

export interface WidgetSnapshot {
  writtenAt: Instant;
  /** These three are as of `writtenAt`. The rest gives them for any later moment. */
  daysTogether: number;
  nextPlan: ComingPlan | null;
  nextSpecial: ComingDay | null;
  mode: Mode;
  region: Region;
  startDate: Day | null;
  /** Empty where they are private. */
  names: string;
  /** Both run from the soonest. */
  plans: ComingPlan[];
  occasions: ComingDay[];
}

interface SnapshotSource {
  mode: Mode;
  region: Region;
  couple: Pick<DataOf<'couple'>, 'startDate' | 'names'> | undefined;
  specialDays: readonly Entry<'specialDay'>[];
  /** Latest first. */
  plans: readonly Entry<'plan'>[];
  hideTitles: boolean;
}

function occasionsAhead({ couple, specialDays }: SnapshotSource, today: Day): Occasion[] {
  if (!couple) return [];
  let found: Occasion[] = [];
  for (
    let days = 0;
    days < DAYS_LOOKED_AHEAD && found.length < EVENTS_KEPT;
    days += DAYS_PER_LOOK
  ) {
    const coming = comingOccasions(couple.startDate, specialDays, plusDays(today, days));
    found = found.concat(coming.filter(({ daysAway }) => daysAway < DAYS_PER_LOOK));
  }
  return found.slice(0, EVENTS_KEPT);
}

export function takeSnapshot(source: SnapshotSource, now: number): WidgetSnapshot {
  const { mode, region, couple, hideTitles } = source;
  const [today, writtenAt] = [localDay(now), toInstant(now)];
  // In Single mode any free text may hold a person's name.
  const hidePlanTitles = hideTitles || mode === 'single';
  const plans = plansByStage(source.plans, writtenAt)
    .upcoming.slice(0, EVENTS_KEPT)
    .map(({ id, data: { title, startsAt } }) => ({
      id,
      title: hidePlanTitles ? UNTITLED_PLAN : title,
      startsAt,
    }));
  const occasions = occasionsAhead(source, today).map(({ source: origin, id, title, date }) => ({
    id,
    title: hideTitles && origin === 'specialDay' ? 'A special day' : title,
    date,
  }));
  return {
    writtenAt,
    daysTogether: couple ? daysTogether(couple.startDate, today) : 0,
    nextPlan: plans[0] ?? null,
    nextSpecial: occasions[0] ?? null,
    mode,
    region,
    startDate: couple?.startDate ?? null,
    names: couple && !hideTitles ? formatCoupleNames(couple.names) : '',
    plans,
    occasions,
  };
}
