import { dequal } from 'dequal/lite';
import { localDay, localMoment, plusDays } from '../days';
import type { WidgetName } from './catalogue';
import { widgetFace, type WidgetFace } from './faces';
import type { WidgetSnapshot } from './snapshot';

// iOS draws every entry in advance, within the little memory that it allows a widget.
const TIMELINE_DAYS = 60;
const OUT_OF_DATE = {
  headline: '',
  title: 'It has been a while',
  detail: 'Tap to catch up',
  aside: [],
};

/**
 * A widget's face now and at each coming midnight and plan time that changes it. The last entry
 * stays up for good, so it holds no count that could turn wrong.
 */
export function widgetTimeline(
  name: WidgetName,
  snapshot: WidgetSnapshot | null,
  now: number,
): { from: number; face: WidgetFace }[] {
  const today = localDay(now);
  const midnight = (days: number) => localMoment(plusDays(today, days), '00:00').getTime();
  const end = midnight(TIMELINE_DAYS + 1);
  const midnights = Array.from({ length: TIMELINE_DAYS }, (_, index) => midnight(index + 1));
  const plans = name === 'NextPlan' && snapshot ? snapshot.plans : [];
  const planTimes = plans
    .map(({ startsAt }) => Date.parse(startsAt))
    .filter((time) => time > now && time < end);

  const entries = [now, ...midnights, ...planTimes]
    .sort((a, b) => a - b)
    .map((from) => ({ from, face: widgetFace(name, snapshot, from) }))
    .filter(({ face }, index, all) => !dequal(face, all[index - 1]?.face));
  const last = entries.at(-1)?.face;
  return last?.headline ? [...entries, { from: end, face: { ...last, ...OUT_OF_DATE } }] : entries;
}
