// Every kind of record, declared once. Forms, storage, sync, the server's checks, search and export
// all follow from here. Schemas are loose, so that fields from a later release survive.
import * as z from 'zod';
import { PERSONAL, SEATS } from '../journals';
import * as field from './fields';

export interface KindRules<Data> {
  /** What one is called in a sentence. */
  noun: string;
  livesIn: 'couple' | 'personal' | 'either';
  /**
   * `content` is what users add, search, delete and bring into another journal. A `header` describes
   * its journal. `game` records belong to a seat. `vault` and `system` records are in no list.
   */
  role: 'content' | 'header' | 'game' | 'vault' | 'system';
  /** The line that stands for a record in search results, Recently deleted and the like. */
  headline?(data: Data): string;
  /** Its other text. */
  details?(data: Data): string[];
  /** Its day or moment. Lists run from the latest to the earliest; without one, by last edit. */
  when?(data: Data): string;
}

function kind<Schema extends z.ZodType>(
  schema: Schema,
  rules: KindRules<z.output<Schema>>,
): KindRules<z.output<Schema>> & { schema: Schema } {
  return { ...rules, schema };
}

/** Keeps unknown fields when parsing, while its type names only the known ones. */
function fields<Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape> {
  return z.looseObject(shape) as unknown as z.ZodObject<Shape>;
}

const seat = z.enum(SEATS);

const coordinate = (label: string, limit: number) => {
  const message = `${label} runs from -${limit} to ${limit}`;
  return z.number(message).min(-limit, message).max(limit, message).nullable().default(null);
};

const tripPlace = fields({
  name: field.name,
  lat: coordinate('Latitude', 90),
  lng: coordinate('Longitude', 180),
})
  .refine(({ lat, lng }) => lat === null || lng !== null, {
    path: ['lng'],
    error: 'Add the longitude too',
  })
  .refine(({ lat, lng }) => lng === null || lat !== null, {
    path: ['lat'],
    error: 'Add the latitude too',
  });

export const kinds = {
  /** Its id is the journal's. The names are the owner's, then the partner's; the photo is the cover. */
  couple: kind(
    fields({
      startDate: field.day,
      names: z.tuple([field.name, field.name]),
      photoIds: field.photoIds(1),
    }),
    {
      noun: 'names and start date',
      livesIn: 'couple',
      role: 'header',
      headline: ({ names }) => names.join(' & '),
      when: ({ startDate }) => startDate,
    },
  ),

  specialDay: kind(
    fields({ title: field.title, date: field.day, repeatsYearly: z.boolean().default(true) }),
    {
      noun: 'special day',
      livesIn: 'couple',
      role: 'content',
      headline: ({ title }) => title,
      when: ({ date }) => date,
    },
  ),

  memory: kind(
    fields({
      title: field.title,
      date: field.day,
      note: field.note,
      photoIds: field.photoIds(field.MAX_PHOTOS),
      authorId: seat,
    }),
    {
      noun: 'memory',
      livesIn: 'couple',
      role: 'content',
      headline: ({ title }) => title,
      details: ({ note }) => [note],
      when: ({ date }) => date,
    },
  ),

  plan: kind(
    fields({
      title: field.title,
      startsAt: field.instant,
      place: field.place,
      note: field.note,
      personId: field.recordId.nullable().default(null),
      status: z.enum(['planned', 'done', 'cancelled']).default('planned'),
    }),
    {
      noun: 'plan',
      livesIn: 'either',
      role: 'content',
      headline: ({ title }) => title,
      details: ({ place, note }) => [place, note],
      when: ({ startsAt }) => startsAt,
    },
  ),

  bucketItem: kind(
    fields({
      title: field.title,
      kind: z.enum(['place', 'activity']),
      done: z.boolean().default(false),
      doneAt: field.instant.nullable().default(null),
    }),
    {
      noun: 'bucket list item',
      livesIn: 'couple',
      role: 'content',
      headline: ({ title }) => title,
    },
  ),

  trip: kind(
    fields({
      title: field.title,
      startDate: field.day,
      endDate: field.day,
      places: z
        .array(tripPlace)
        .max(field.MAX_TRIP_PLACES, `Keep it to ${field.MAX_TRIP_PLACES} places`)
        .default([]),
      photoIds: field.photoIds(field.MAX_TRIP_PHOTOS),
    }).refine(({ startDate, endDate }) => endDate >= startDate, {
      path: ['endDate'],
      error: 'The end date must be on or after the start date',
    }),
    {
      noun: 'trip',
      livesIn: 'couple',
      role: 'content',
      headline: ({ title }) => title,
      details: ({ places }) => places.map(({ name }) => name),
      when: ({ startDate }) => startDate,
    },
  ),

  /** Its id is `<date>:<seat>`. The other seat's has no `answer` and `guess` until the reveal. */
  gameAnswer: kind(
    fields({
      date: field.day,
      seat,
      questionId: z.string().regex(/^q\d{3}$/),
      answer: field.requiredText(field.MAX_ANSWER).optional(),
      guess: field.requiredText(field.MAX_ANSWER).optional(),
      submittedAt: field.instant,
    }),
    { noun: 'game answer', livesIn: 'couple', role: 'game', when: ({ date }) => date },
  ),

  /** Its id is `<date>:<seat>`: that seat's word on whether the other's guess matched its answer. */
  gameMark: kind(fields({ date: field.day, seat, matched: z.boolean() }), {
    noun: 'match mark',
    livesIn: 'couple',
    role: 'game',
    when: ({ date }) => date,
  }),

  /** Its id is `PROFILE_ID`. */
  profile: kind(fields({ displayName: field.name, currency: field.currency }), {
    noun: 'profile',
    livesIn: 'personal',
    role: 'header',
    headline: ({ displayName }) => displayName,
  }),

  person: kind(
    fields({
      name: field.name,
      metVia: field.place,
      status: z.enum(['seeing', 'paused', 'ended']).default('seeing'),
      notes: field.note,
      photoIds: field.photoIds(field.MAX_PHOTOS),
    }),
    {
      noun: 'person',
      livesIn: 'personal',
      role: 'content',
      headline: ({ name }) => name,
      details: ({ metVia, notes }) => [metVia, notes],
    },
  ),

  dateLog: kind(
    fields({
      personId: z.string().min(1, 'Choose who it was with').pipe(field.recordId),
      date: field.day,
      place: field.place,
      feeling: z.literal([1, 2, 3, 4, 5], 'Choose how it felt, from 1 to 5'),
      feelingTag: field.text(field.MAX_NAME).nullable().default(null),
      spent: field.amount.default('0'),
      currency: field.currency,
      notes: field.note,
      photoIds: field.photoIds(field.MAX_PHOTOS),
    }),
    {
      noun: 'date',
      livesIn: 'personal',
      role: 'content',
      headline: ({ place }) => place || 'A date',
      details: ({ feelingTag, notes }) => [feelingTag ?? '', notes],
      when: ({ date }) => date,
    },
  ),

  /** Its one photo is sealed under the key `keyId`. `sourceId` is the plain photo that it replaced. */
  vaultPhoto: kind(
    fields({
      photoIds: z.tuple([field.uuid]),
      keyId: field.uuid,
      sourceId: field.uuid.nullable().default(null),
      /** The record that it was moved from. */
      origin: fields({ journalId: field.recordId, kind: z.string().max(40), id: field.recordId })
        .nullable()
        .default(null),
      createdAt: field.instant,
    }),
    { noun: 'vault photo', livesIn: 'personal', role: 'vault', when: ({ createdAt }) => createdAt },
  ),

  /** Its id is a plain photo's that went to the vault. It outlasts the vault's copy. */
  hiddenPhoto: kind(fields({}), { noun: 'hidden photo', livesIn: 'personal', role: 'vault' }),

  /** Its id is a `keyId`. It exists once the recovery code that seals the key has been saved. */
  vaultKey: kind(fields({ sealedKey: z.string().max(400), createdAt: field.instant }), {
    noun: 'vault key',
    livesIn: 'personal',
    role: 'vault',
    when: ({ createdAt }) => createdAt,
  }),

  /** The losing side of two edits that crossed. It is born deleted, and so lasts 30 days. */
  replaced: kind(
    fields({
      kind: z.string().max(40),
      recordId: field.recordId,
      data: z.looseObject({ photoIds: z.array(field.uuid).optional() }),
    }),
    { noun: 'replaced version', livesIn: 'either', role: 'system' },
  ),

  /** Written by the server alone, under the photo's id: the sizes of it that the server holds. */
  photo: kind(fields({ thumb: z.boolean(), full: z.boolean() }), {
    noun: 'photo',
    livesIn: 'either',
    role: 'system',
  }),
};

export const PROFILE_ID = 'profile';

export type Kind = keyof typeof kinds;
export type DataOf<K extends Kind> = z.output<(typeof kinds)[K]['schema']>;

export const KINDS = Object.keys(kinds) as Kind[];

export function isKind(name: string): name is Kind {
  return (KINDS as string[]).includes(name);
}

/** A kind's declaration, for code that treats all kinds alike. */
export function rulesOf(name: Kind): KindRules<object> & { schema: z.ZodType<object> } {
  return kinds[name];
}

export function belongsIn(name: Kind, journalId: string): boolean {
  return kinds[name].livesIn !== (journalId === PERSONAL ? 'couple' : 'personal');
}
