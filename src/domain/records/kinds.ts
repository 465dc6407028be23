// Every kind of record, declared once. Forms, storage, sync, the server's checks, search and export
// all follow from here. Schemas are loose, so that fields from a later release survive.
import { z } from 'zod';
import { PERSONAL, SEATS } from '../journals';
import { formatCoupleNames } from '../names';
import {
  amount,
  currency,
  day,
  instant,
  MAX_ANSWER,
  MAX_NAME,
  MAX_PHOTOS,
  MAX_TRIP_PHOTOS,
  MAX_TRIP_PLACES,
  name,
  note,
  photoIds,
  place,
  recordId,
  requiredText,
  text,
  title,
  uuid,
} from './fields';

interface KindRules<Data> {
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

/** The schema is built on first use, so that a launch reads and sorts records without loading zod. */
function defineKind<Schema extends z.ZodType>(
  createSchema: () => Schema,
  rules: KindRules<z.output<Schema>>,
): KindRules<z.output<Schema>> & { readonly schema: Schema } {
  let schema: Schema | undefined;
  return {
    ...rules,
    get schema() {
      return (schema ??= createSchema());
    },
  };
}

/** Keeps unknown fields when parsing, while its type names only the known ones. */
function fields<Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape> {
  return z.looseObject(shape) as unknown as z.ZodObject<Shape>;
}

const createCoordinateSchema = (label: string, limit: number) => {
  const message = `${label} runs from -${limit} to ${limit}`;
  return z.number(message).min(-limit, message).max(limit, message).nullable().default(null);
};

const createTripPlaceSchema = () =>
  fields({
    name,
    lat: createCoordinateSchema('Latitude', 90),
    lng: createCoordinateSchema('Longitude', 180),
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
  couple: defineKind(
    () =>
      fields({
        startDate: day,
        names: z.tuple([name, name]),
        photoIds: photoIds(1),
      }),
    {
      noun: 'names and start date',
      livesIn: 'couple',
      role: 'header',
      headline: ({ names }) => formatCoupleNames(names),
      when: ({ startDate }) => startDate,
    },
  ),

  specialDay: defineKind(
    () => fields({ title, date: day, repeatsYearly: z.boolean().default(true) }),
    {
      noun: 'special day',
      livesIn: 'couple',
      role: 'content',
      headline: ({ title }) => title,
      when: ({ date }) => date,
    },
  ),

  memory: defineKind(
    () =>
      fields({
        title,
        date: day,
        note,
        photoIds: photoIds(MAX_PHOTOS),
        authorId: z.enum(SEATS),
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

  plan: defineKind(
    () =>
      fields({
        title,
        startsAt: instant,
        place,
        note,
        personId: recordId.nullable().default(null),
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

  bucketItem: defineKind(
    () =>
      fields({
        title,
        kind: z.enum(['place', 'activity']),
        done: z.boolean().default(false),
        doneAt: instant.nullable().default(null),
      }),
    {
      noun: 'bucket list item',
      livesIn: 'couple',
      role: 'content',
      headline: ({ title }) => title,
    },
  ),

  trip: defineKind(
    () =>
      fields({
        title,
        startDate: day,
        endDate: day,
        places: z
          .array(createTripPlaceSchema())
          .max(MAX_TRIP_PLACES, `Keep it to ${MAX_TRIP_PLACES} places`)
          .default([]),
        photoIds: photoIds(MAX_TRIP_PHOTOS),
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
  gameAnswer: defineKind(
    () =>
      fields({
        date: day,
        seat: z.enum(SEATS),
        questionId: z.string().regex(/^q\d{3}$/),
        answer: requiredText(MAX_ANSWER).optional(),
        guess: requiredText(MAX_ANSWER).optional(),
        submittedAt: instant,
      }),
    { noun: 'game answer', livesIn: 'couple', role: 'game', when: ({ date }) => date },
  ),

  /** Its id is `<date>:<seat>`: that seat's word on whether the other's guess matched its answer. */
  gameMark: defineKind(() => fields({ date: day, seat: z.enum(SEATS), matched: z.boolean() }), {
    noun: 'match mark',
    livesIn: 'couple',
    role: 'game',
    when: ({ date }) => date,
  }),

  /** Its id is `PROFILE_ID`. */
  profile: defineKind(() => fields({ displayName: name, currency }), {
    noun: 'profile',
    livesIn: 'personal',
    role: 'header',
    headline: ({ displayName }) => displayName,
  }),

  person: defineKind(
    () =>
      fields({
        name,
        metVia: place,
        status: z.enum(['seeing', 'paused', 'ended']).default('seeing'),
        notes: note,
        photoIds: photoIds(MAX_PHOTOS),
      }),
    {
      noun: 'person',
      livesIn: 'personal',
      role: 'content',
      headline: ({ name }) => name,
      details: ({ metVia, notes }) => [metVia, notes],
    },
  ),

  dateLog: defineKind(
    () =>
      fields({
        personId: z.string().min(1, 'Choose who it was with').pipe(recordId),
        date: day,
        place,
        feeling: z.literal([1, 2, 3, 4, 5], 'Choose how it felt, from 1 to 5'),
        feelingTag: text(MAX_NAME).nullable().default(null),
        spent: amount.default('0'),
        currency,
        notes: note,
        photoIds: photoIds(MAX_PHOTOS),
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
  vaultPhoto: defineKind(
    () =>
      fields({
        photoIds: z.tuple([uuid]),
        keyId: uuid,
        sourceId: uuid.nullable().default(null),
        /** The record that it was moved from. */
        origin: fields({ journalId: recordId, kind: z.string().max(40), id: recordId })
          .nullable()
          .default(null),
        createdAt: instant,
      }),
    { noun: 'vault photo', livesIn: 'personal', role: 'vault', when: ({ createdAt }) => createdAt },
  ),

  /** Its id is a plain photo's that went to the vault. It outlasts the vault's copy. */
  hiddenPhoto: defineKind(() => fields({}), {
    noun: 'hidden photo',
    livesIn: 'personal',
    role: 'vault',
  }),

  /** Its id is a `keyId`. It exists once the recovery code that seals the key has been saved. */
  vaultKey: defineKind(() => fields({ sealedKey: z.string().max(400), createdAt: instant }), {
    noun: 'vault key',
    livesIn: 'personal',
    role: 'vault',
    when: ({ createdAt }) => createdAt,
  }),

  /** The losing side of two edits that crossed. It is born deleted, and so lasts 30 days. */
  replaced: defineKind(
    () =>
      fields({
        kind: z.string().max(40),
        recordId,
        data: z.looseObject({ photoIds: z.array(uuid).optional() }),
      }),
    { noun: 'replaced version', livesIn: 'either', role: 'system' },
  ),

  /** Written by the server alone, under the photo's id: the sizes of it that the server holds. */
  photo: defineKind(() => fields({ thumb: z.boolean(), full: z.boolean() }), {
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
