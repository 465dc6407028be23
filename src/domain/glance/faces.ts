// What a widget says at any moment, worked out from the snapshot alone: the app may be closed.
import { daysBetween, daysTogether, localDay, localTime, toInstant, type Day } from '../days';
import { countdown, formatsFor } from '../formats';
import { capitalised, formatCount } from '../text';
import { WIDGETS, type WidgetName } from './catalogue';
import type { WidgetSnapshot } from './snapshot';

const LINES_ASIDE = 2;

/** Holds no null, which iOS can't store for a widget. */
export interface WidgetFace {
  label: string;
  /** Empty in an empty state. */
  headline: string;
  title: string;
  detail: string;
  /** What else is coming, for a widget with the room. */
  aside: { title: string; detail: string }[];
  /** The screen that it opens. */
  path: string;
}

type Content = Pick<WidgetFace, 'title' | 'detail'> & Partial<WidgetFace>;

const daysTo = (day: Day, moment: number): string =>
  capitalised(countdown(daysBetween(localDay(moment), day)));

function asideOf(lines: Content[]): WidgetFace['aside'] {
  return lines
    .slice(0, LINES_ASIDE)
    .map(({ title, headline = '' }) => ({ title, detail: headline }));
}

function leadingWith([first, ...rest]: Content[]): Content | undefined {
  return first && { ...first, aside: asideOf(rest) };
}

function occasionLines({ occasions, region }: WidgetSnapshot, moment: number): Content[] {
  const today = localDay(moment);
  return occasions
    .filter(({ date }) => date >= today)
    .slice(0, 1 + LINES_ASIDE)
    .map(({ title, date }) => ({
      headline: daysTo(date, moment),
      title,
      detail: formatsFor(region).shortWeekday(date),
      path: '/special-days',
    }));
}

function planLines({ plans, region }: WidgetSnapshot, moment: number): Content[] {
  const { shortWeekday, time } = formatsFor(region);
  const now = toInstant(moment);
  return plans
    .filter(({ startsAt }) => startsAt > now)
    .slice(0, 1 + LINES_ASIDE)
    .map(({ id, title, startsAt }) => ({
      headline: daysTo(localDay(startsAt), moment),
      title,
      detail: `${shortWeekday(localDay(startsAt))}, ${time(localTime(startsAt))}`,
      path: `/plan/${id}`,
    }));
}

function counter(snapshot: WidgetSnapshot, moment: number): Content | undefined {
  const { startDate, names, region } = snapshot;
  if (startDate === null) return undefined;
  return {
    headline: formatCount(daysTogether(startDate, localDay(moment))),
    title: names || 'The two of you',
    detail: `Since ${formatsFor(region).shortDay(startDate)}`,
    aside: asideOf(occasionLines(snapshot, moment)),
    path: '/home',
  };
}

const EMPTY: Record<WidgetName, Content> = {
  DaysTogether: { title: 'Every day counts', detail: 'Start in Couple mode' },
  NextPlan: { title: 'Nothing planned yet', detail: 'Tap to make a plan' },
  NextSpecialDay: { title: 'Days to look forward to', detail: 'Start in Couple mode' },
};

const CONTENT: Record<WidgetName, typeof counter> = {
  DaysTogether: counter,
  NextPlan: (snapshot, moment) =>
    leadingWith(planLines(snapshot, moment)) ?? {
      ...EMPTY.NextPlan,
      path: snapshot.mode === 'single' ? '/my-plans' : '/plans',
    },
  NextSpecialDay: (snapshot, moment) => leadingWith(occasionLines(snapshot, moment)),
};

/** Without a snapshot, as before set-up or once a journal is closed, it gives the empty state. */
export function widgetFace(
  name: WidgetName,
  snapshot: WidgetSnapshot | null,
  moment: number,
): WidgetFace {
  const content = (snapshot && CONTENT[name](snapshot, moment)) ?? EMPTY[name];
  return { label: WIDGETS[name].label, headline: '', aside: [], path: '/start', ...content };
}

export function spokenFace({ label, headline, title, detail }: WidgetFace): string {
  return [label, headline, title, detail].filter(Boolean).join('. ');
}
