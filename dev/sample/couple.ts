import { localMoment, plusDays, plusYears, toInstant, type Day } from '@/domain/days';
import { SEATS } from '@/domain/journals';
import type { Scene } from './pictures';
import { roundRecords } from './rounds';
import type { Seed, SeedRecord } from './seed';

/** A made-up couple's journal, dated from today so that every card has something to show. */
export function sampleCouple(today: Day): Seed {
  const day = (offset: number) => plusDays(today, offset);
  const at = (offset: number, time: string) => toInstant(localMoment(day(offset), time));
  const memory = (date: Day, title: string, note: string, ...scenes: Scene[]): SeedRecord => ({
    kind: 'memory',
    data: { title, date, note, authorId: SEATS[title.length % 2] },
    scenes,
  });
  const plan = (startsAt: string, title: string, place: string, more = {}): SeedRecord => ({
    kind: 'plan',
    data: { title, startsAt, place, ...more },
  });
  const wish = (title: string, kind: string, doneAt: string | null = null): SeedRecord => ({
    kind: 'bucketItem',
    data: { title, kind, done: doneAt !== null, doneAt },
  });
  const trip = (
    from: number,
    to: number,
    title: string,
    places: object[],
    ...scenes: Scene[]
  ): SeedRecord => ({
    kind: 'trip',
    data: { title, startDate: day(from), endDate: day(to), places },
    scenes,
  });

  return {
    couple: { startDate: day(-1163), names: ['Alex', 'Sam'] },
    cover: 'sunset',
    records: [
      { kind: 'specialDay', data: { title: "Sam's birthday", date: plusYears(day(12), -31) } },
      { kind: 'specialDay', data: { title: 'Moving-in day', date: plusYears(day(58), -2) } },
      memory(
        day(-2),
        'The cabin with no signal',
        'Two days of cards, soup and a stove that only Sam could light.',
        'snow',
        'peaks',
        'dinner',
      ),
      memory(day(-5), 'Rooftop at midnight', 'We meant to stay ten minutes.', 'city'),
      memory(day(-16), 'Pasta from scratch', 'Flour on the ceiling. Worth it.', 'dinner'),
      memory(
        day(-21),
        'The note in my coat',
        'Found it on the bus and grinned all the way to work.',
      ),
      memory(
        day(-128),
        'Up before the sun',
        'Cold hands, hot tea, and the whole valley turning pink.',
        'balloons',
        'peaks',
      ),
      memory(day(-131), 'Last swim of summer', '', 'beach', 'sunset'),
      memory(
        plusYears(today, -1),
        'The long way home',
        'Missed the train on purpose and walked instead.',
        'meadow',
      ),
      plan(at(2, '19:30'), 'Dinner at the corner place', 'Café Luna', {
        note: 'Ask for the window table.',
      }),
      plan(at(9, '11:00'), 'Pottery class', 'The Old Kiln'),
      plan(at(-12, '20:00'), 'Open-air cinema', 'Riverside park', { status: 'done' }),
      wish('See the northern lights', 'place'),
      wish('Learn one dance properly', 'activity'),
      wish('Ride in a hot-air balloon', 'activity', at(-128, '09:00')),
      ...roundRecords(day(-1), 'q005', [
        { answer: 'Cereal, standing up', guess: 'Cheese', matched: true },
        { answer: 'Cheese and crackers', guess: 'A bowl of cereal', matched: true },
      ]),
      ...roundRecords(day(-2), 'q135', [
        { answer: 'Second Wind', guess: 'Something with a pun', matched: false },
        { answer: 'Buoy Oh Buoy', guess: 'Sam, obviously', matched: true },
      ]),
      ...roundRecords(day(-3), 'q061', [
        { answer: 'That laugh, from two tables away', guess: 'My eyes', matched: true },
        { answer: 'The enormous yellow raincoat', guess: 'How loud I am', matched: false },
      ]),
      ...roundRecords(day(-4), 'q082', [
        { answer: 'Running shoes', guess: 'The travel iron', matched: true },
        { answer: 'A third book', guess: 'Running shoes', matched: false },
      ]),
      ...roundRecords(day(-5), 'q041', [{ answer: 'A lighthouse keeper', guess: 'A vet' }]),
      trip(
        -136,
        -127,
        'Down the Portuguese coast',
        [
          { name: 'Porto', lat: 41.1496, lng: -8.611 },
          { name: 'Nazaré' },
          { name: 'Lisbon', lat: 38.7223, lng: -9.1393 },
        ],
        'beach',
        'sunset',
        'balloons',
      ),
      trip(
        -402,
        -399,
        'A weekend in the Alps',
        [{ name: 'Annecy' }, { name: 'Chamonix' }],
        'peaks',
        'snow',
      ),
    ],
  };
}
