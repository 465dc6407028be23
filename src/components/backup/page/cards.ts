// A record as a card of the exported page. It follows from the kind's declaration, and any field that
// the declaration doesn't mention becomes a chip, so a new field or kind needs nothing here.
import { localDay } from '@/domain/days';
import type { Formats } from '@/domain/formats';
import { questionById } from '@/domain/game/questions';
import { otherSeat, SEATS } from '@/domain/journals';
import { formatSpent } from '@/domain/money/writing';
import { kinds, rulesOf, type DataOf, type Kind } from '@/domain/records/kinds';
import { photoIdsOf, type Revision } from '@/domain/records/record';
import { gameRecordId } from '@/domain/sync/secrecy';
import { capitalised } from '@/domain/text';
import { seatTone } from '@/theme/tokens';

export interface PagePhoto {
  small: string;
  full: string;
}

export interface PageCard {
  /** Cards run from the highest to the lowest. */
  order: string;
  when: string;
  headline: string;
  lines?: string[];
  chips?: string[];
  photos?: PagePhoto[];
  quotes?: { tone: string; name: string; answer: string; guess: string }[];
}

export interface PageContext {
  formats: Formats;
  locale: string;
  /** What each seat and record id of the journal is called. */
  names: Map<string, string>;
  photosFor(ids: string[]): PagePhoto[];
}

const DAY_OR_MOMENT = /^\d{4}-\d\d-\d\d(T[\d:.]+Z)?$/;

const spending = kinds.dateLog.schema.pick({ spent: true, currency: true });

/** Fields that read badly as "Label: value". */
const PHRASES: Record<string, (data: Record<string, unknown>, locale: string) => string> = {
  spent: (data, locale) => {
    const money = spending.safeParse(data).data;
    return (money && formatSpent(money, locale)) ?? '';
  },
  currency: () => '',
  feeling: ({ feeling }) => `Felt ${feeling} of 5`,
  status: ({ status }) => capitalised(`${status}`),
  kind: ({ kind }) => capitalised(`${kind}`),
  doneAt: () => '',
  originId: () => '',
};

function chipFor(key: string, value: unknown, { formats, names }: PageContext): string {
  const words = key.replace(/Id$/, '').replace(/[A-Z]/g, ' $&');
  const label = capitalised(words.toLowerCase());
  if (value === true) return label;
  if (typeof value === 'number') return `${label}: ${value}`;
  if (typeof value !== 'string' || value === '') return '';
  if (key.endsWith('Id')) return `${label}: ${names.get(value) ?? 'Unknown'}`;
  if (!DAY_OR_MOMENT.test(value) || Number.isNaN(Date.parse(value))) return `${label}: ${value}`;
  return `${label}: ${formats.shortDay(value.includes('T') ? localDay(value) : value)}`;
}

export function recordCard(kind: Kind, data: object, context: PageContext): PageCard {
  const { formats, photosFor } = context;
  const rules = rulesOf(kind);
  const when = rules.when?.(data) ?? '';
  const headline = rules.headline?.(data) ?? capitalised(rules.noun);
  const lines = (rules.details?.(data) ?? []).filter(Boolean);
  const shown = new Set<unknown>([when, headline, ...lines]);
  const chips = Object.entries(data)
    .filter(([, value]) => !shown.has(value))
    .map(([key, value]) =>
      Object.hasOwn(PHRASES, key)
        ? PHRASES[key]?.({ ...data }, context.locale)
        : chipFor(key, value, context),
    );
  return {
    order: when,
    when: when && (when.includes('T') ? formats.moment(when) : formats.day(when)),
    headline,
    lines,
    chips: chips.flatMap((chip) => chip || []),
    photos: photosFor(photoIdsOf({ kind, data })),
  };
}

/** Only the rounds that have been revealed. */
export function roundCards(records: Revision[], { formats, names }: PageContext): PageCard[] {
  const byId = <K extends Kind>(kind: K) =>
    new Map(records.flatMap((r) => (r.kind === kind ? [[r.id, r.data as DataOf<K>]] : [])));
  const [answers, marks] = [byId('gameAnswer'), byId('gameMark')];
  return [...answers.values()]
    .filter(({ date, seat }) => seat === 'owner' && answers.has(gameRecordId(date, 'partner')))
    .map(({ date, questionId }) => ({
      order: date,
      when: formats.day(date),
      headline: questionById(questionId).text,
      quotes: SEATS.map((seat) => {
        const [own, other] = [gameRecordId(date, seat), gameRecordId(date, otherSeat(seat))];
        const verdict = marks.get(own)?.matched ? ' A\u00a0match!' : '';
        return {
          tone: seatTone[seat],
          name: names.get(seat) ?? '',
          answer: answers.get(own)?.answer ?? '',
          guess: `${names.get(otherSeat(seat))} guessed “${answers.get(other)?.guess}”.${verdict}`,
        };
      }),
    }));
}
