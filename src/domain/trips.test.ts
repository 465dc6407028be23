import { expect, test } from 'vitest';
import { readCoordinate, splitPair } from './coordinates';
import { tripTotals } from './trips';

test.each([
  ['48.8584, 2.2945', 48.8584, 2.2945],
  ['48.8584,2.2945', 48.8584, 2.2945],
  ['(48,8584, 2,2945)', 48.8584, 2.2945],
  ['48,8584; 2,2945', 48.8584, 2.2945],
  ['−33.8568 151.2153', -33.8568, 151.2153],
  ['22.9519° S, 43.2105° W', -22.9519, -43.2105],
  ['22.9519° S 43.2105° W', -22.9519, -43.2105],
  [`48°51'30.2"N 2°17'40.2"E`, 48.858389, 2.2945],
])('%s is a pair of coordinates', (typed, lat, lng) => {
  const pair = splitPair(typed);
  expect([readCoordinate(pair.lat, 'lat'), readCoordinate(pair.lng, 'lng')]).toEqual([lat, lng]);
});

test('a decimal comma is not a pair', () => {
  expect(splitPair('48,8584')).toBeUndefined();
  expect(readCoordinate(' 48,8584 ', 'lat')).toBe(48.8584);
});

test.each(['north', '4e1', '48.8 E', '-48 S', '1.2.3', `48°75'N`])('%s is no latitude', (typed) => {
  expect(readCoordinate(typed, 'lat')).toBeNaN();
});

test('totals count a shared day and a respelled place once', () => {
  const trip = (startDate, endDate, ...names) => ({
    startDate,
    endDate,
    places: names.map((name) => ({ name })),
  });
  const trips = [
    trip('2026-05-05', '2026-05-07', 'Łódź', 'Kraków'),
    trip('2026-05-01', '2026-05-05', 'lodz'),
    trip('2026-05-02', '2026-05-03'),
    trip('2026-08-01', '2026-08-01', 'Tromsø'),
  ];
  expect(tripTotals(trips)).toEqual({ places: 3, daysAway: 8 });
});
