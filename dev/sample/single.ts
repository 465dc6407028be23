import { localMoment, plusDays, toInstant, type Day } from '@/domain/days';
import type { Scene } from './pictures';
import type { Seed, SeedRecord } from './seed';

const PEOPLE: [name: string, status: string, metVia: string, notes: string, ...Scene[]][] = [
  [
    'Noor',
    'seeing',
    'Pottery class',
    'Restores old maps. Flat white, no sugar. Ask how the half marathon went.',
    'meadow',
  ],
  [
    'Jules',
    'seeing',
    "A friend's birthday",
    'Plays bass, badly and happily. Allergic to cats.',
    'beach',
  ],
  ['Mateo', 'paused', 'Climbing gym', 'In Chile until spring. Sends photos of mountains.', 'peaks'],
  ['Robin', 'ended', 'An app', 'Lovely, but we wanted different things.'],
  ['Kit', 'ended', 'The night train', ''],
];

type Outing = [daysAgo: number, personId: string, place: string, feeling: number, spent: string];
type Extras = { feelingTag?: string; notes?: string; currency?: string; scenes?: Scene[] };

const DATES: [...Outing, Extras?][] = [
  [
    2,
    'Noor',
    'Osteria Piccola',
    5,
    '64.50',
    {
      feelingTag: 'Butterflies',
      notes: 'They stacked the chairs around us and we still had things to say.',
      scenes: ['dinner', 'city', 'sunset'],
    },
  ],
  [5, 'Jules', 'Café Luna', 4, '11.80', { feelingTag: 'Playful' }],
  [
    12,
    'Noor',
    'Winter market',
    5,
    '23',
    { notes: 'One pair of gloves between us.', scenes: ['snow'] },
  ],
  [19, 'Jules', 'The Blue Note', 4, '38', { feelingTag: 'Relaxed' }],
  [24, 'Noor', 'Café Luna', 5, '14.20'],
  [33, 'Noor', 'Botanic garden', 4, '0', { feelingTag: 'Curious' }],
  [46, 'Jules', 'Kino Babylon', 3, '26'],
  [
    58,
    'Noor',
    'Café Luna',
    4,
    '9.60',
    { feelingTag: 'Nervous', notes: 'Clay still under our nails.' },
  ],
  [84, 'Mateo', 'Osteria Piccola', 4, '58'],
  [103, 'Mateo', 'Balloon festival', 5, '42', { scenes: ['balloons'] }],
  [112, 'Mateo', 'Botanic garden', 5, '0'],
  [124, 'Mateo', 'Café Luna', 4, '12.40'],
  [141, 'Mateo', 'The lido', 4, '16'],
  [152, 'Mateo', 'The Blue Note', 3, '31'],
  [201, 'Robin', 'Botanic garden', 1, '0', { notes: 'We both knew. Kind, at least.' }],
  [228, 'Robin', 'Kino Babylon', 3, '24'],
  [243, 'Robin', 'Café Luna', 4, '10.90'],
  [275, 'Kit', 'Borough Market', 2, '27.50', { currency: 'GBP', feelingTag: 'No spark' }],
];

/** A made-up year of dating, counted back from today. */
export function sampleSingle(today: Day): Seed {
  const plan = (inDays: number, time: string, data: object): SeedRecord => ({
    kind: 'plan',
    personal: true,
    data: { startsAt: toInstant(localMoment(plusDays(today, inDays), time)), ...data },
  });
  const people = PEOPLE.map(([name, status, metVia, notes, ...scenes]): SeedRecord => ({
    kind: 'person',
    id: name,
    data: { name, status, metVia, notes },
    scenes,
  }));
  const dates = DATES.map(([daysAgo, personId, place, feeling, spent, extras]): SeedRecord => {
    const { scenes = [], ...more } = extras ?? {};
    const date = plusDays(today, -daysAgo);
    const data = { personId, date, place, feeling, spent, currency: 'EUR', ...more };
    return { kind: 'dateLog', data, scenes };
  });
  return {
    profile: { displayName: 'Alex', currency: 'EUR' },
    records: [
      ...people,
      ...dates,
      plan(3, '19:30', {
        title: 'Late night at the museum',
        personId: 'Noor',
        place: 'City museum',
      }),
      plan(9, '11:00', { title: 'Record shopping', personId: 'Jules', place: 'Flea market' }),
      plan(-1, '18:00', { title: 'Ramen after work', personId: 'Jules', place: 'Menya Kaze' }),
    ],
  };
}
