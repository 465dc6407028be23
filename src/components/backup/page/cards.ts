// The view model of a record on the exported page. It follows from the kind's declaration, and any
// field that the declaration doesn't mention becomes a chip, so a new field or kind needs nothing here.
import { localDay } from '@/domain/days';
import type { Formats } from '@/domain/formats';
import { questionById } from '@/domain/game/questions';
import { otherSeat, SEATS } from '@/domain/journals';
import { formatSpent } from '@/domain/money/writing';
import { UNKNOWN_PERSON } from '@/domain/people';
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
  /** Cards are sorted by it, descending. */
  sortKey: string;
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
  /** The display name of each seat and record id in the journal. */
  names: Map<string, string>;
  findPhotos(ids: string[]): PagePhoto[];
}

type RecordData = Record<string, unknown>;

const DAY_OR_INSTANT = /^\d{4}-\d\d-\d\d(T[\d:.]+Z)?$/;
const OMITTED_FIELDS = ['currency', 'doneAt', 'originId'];

const spendingSchema = kinds.dateLog.schema.pick({ spent: true, currency: true });

/** For fields that read badly as "Label: value". */
const FIELD_FORMATTERS = new Map<string, (data: RecordData, context: PageContext) => string>([
  [
    'spent',
    (data, { locale }) => {
      const spending = spendingSchema.safeParse(data).data;
      return (spending && formatSpent(spending, locale)) ?? '';
    },
  ],
  ['authorId', ({ authorId }, { names }) => `Added by ${names.get(`${authorId}`) ?? 'one of you'}`],
  ['personId', ({ personId }, { names }) => `With ${names.get(`${personId}`) ?? UNKNOWN_PERSON}`],
  ['endDate', ({ endDate }, { formats }) => `Until ${formats.shortDay(`${endDate}`)}`],
  ['feeling', ({ feeling }) => `Felt ${feeling} of 5`],
  ['status', ({ status }) => capitalised(`${status}`)],
  ['kind', ({ kind }) => capitalised(`${kind}`)],
]);

/** Returns an empty string for a field that has no chip. */
function formatField(name: string, data: RecordData, context: PageContext): string {
  const value = data[name];
  if (value === null || OMITTED_FIELDS.includes(name)) return '';
  const formatter = FIELD_FORMATTERS.get(name);
  if (formatter) return formatter(data, context);
  const label = capitalised(name.replace(/[A-Z]/g, ' $&').toLowerCase());
  if (value === true) return label;
  if (typeof value === 'number') return `${label}: ${value}`;
  if (typeof value !== 'string' || value === '') return '';
  if (!DAY_OR_INSTANT.test(value) || Number.isNaN(Date.parse(value))) return `${label}: ${value}`;
  return `${label}: ${context.formats.shortDay(value.includes('T') ? localDay(value) : value)}`;
}

export function buildRecordCard(kind: Kind, data: object, context: PageContext): PageCard {
  const { formats, findPhotos } = context;
  const rules = rulesOf(kind);
  const when = rules.when?.(data) ?? '';
  const headline = rules.headline?.(data) ?? capitalised(rules.noun);
  const lines = (rules.details?.(data) ?? []).filter(Boolean);
  const shownValues = new Set<unknown>([when, headline, ...lines]);
  const chips = Object.entries(data)
    .filter(([, value]) => !shownValues.has(value))
    .map(([name]) => formatField(name, { ...data }, context))
    .filter(Boolean);
  const isRoute = kind === 'trip' && lines.length > 0;
  return {
    sortKey: when,
    when: when && (when.includes('T') ? formats.moment(when) : formats.day(when)),
    headline,
    lines: isRoute ? [lines.join('\u00a0→ ')] : lines,
    chips,
    photos: findPhotos(photoIdsOf({ kind, data })),
  };
}

/** One card for each revealed round. */
export function buildRoundCards(records: Revision[], { formats, names }: PageContext): PageCard[] {
  const indexById = <K extends Kind>(kind: K) =>
    new Map(
      records
        .filter((record) => record.kind === kind)
        .map(({ id, data }) => [id, data as DataOf<K>]),
    );
  const answers = indexById('gameAnswer');
  const marks = indexById('gameMark');
  return [...answers.values()]
    .filter(({ date, seat }) => seat === 'owner' && answers.has(gameRecordId(date, 'partner')))
    .map(({ date, questionId }) => ({
      sortKey: date,
      when: formats.day(date),
      headline: questionById(questionId).text,
      quotes: SEATS.map((seat) => {
        const ownId = gameRecordId(date, seat);
        const otherId = gameRecordId(date, otherSeat(seat));
        const matchSuffix = marks.get(ownId)?.matched ? ' A\u00a0match!' : '';
        return {
          tone: seatTone[seat],
          name: names.get(seat) ?? '',
          answer: answers.get(ownId)?.answer ?? '',
          guess: `${names.get(otherSeat(seat))} guessed “${answers.get(otherId)?.guess}”.${matchSuffix}`,
        };
      }),
    }));
}
