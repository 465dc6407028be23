import { expect, test } from 'vitest';
import { getDistinctName, getLastDates, matchPeople, rankPeople } from './people';

const createPerson = (id, data, updatedAt = '2026-01-01T12:00:00.000Z') => ({
  id,
  updatedAt,
  data: { name: id, metVia: '', status: 'seeing', ...data },
});
const getIds = (people) => people.map(({ id }) => id);

test("a person's last date is their latest", () => {
  const latestFirst = ['2026-03-01', '2026-02-01'].map((date) => ({
    data: { personId: 'Kit', date },
  }));
  expect(getLastDates(latestFirst).get('Kit')).toBe('2026-03-01');
});

test('people rank by their last date, or by their last edit if they have none', () => {
  const people = [
    createPerson('Kit'),
    createPerson('Noor'),
    createPerson('Jules', {}, '2026-02-15T12:00:00.000Z'),
  ];
  const lastDates = new Map(Object.entries({ Kit: '2026-02-01', Noor: '2026-03-01' }));
  expect(getIds(rankPeople(people, lastDates))).toEqual(['Noor', 'Jules', 'Kit']);
});

test('a person marked Ended ranks last, even with the latest date', () => {
  const people = [createPerson('Kit', { status: 'ended' }), createPerson('Noor')];
  expect(getIds(rankPeople(people, new Map([['Kit', '2026-03-01']])))).toEqual(['Noor', 'Kit']);
});

test('a name matches regardless of case and accents', () => {
  const people = ['Zoey', 'Zoë', 'Kit'].map((name) => createPerson(name));
  const { exact, partial } = matchPeople(people, ' ZOE ');
  expect([getIds(exact), getIds(partial)]).toEqual([['Zoë'], ['Zoey']]);
});

test('only people who share a name are labelled with where they were met', () => {
  const people = [
    createPerson('a', { name: 'Sam', metVia: 'Choir' }),
    createPerson('b', { name: 'Sam', metVia: 'Work' }),
    createPerson('c', { name: 'Kit', metVia: 'Work' }),
  ];
  const labels = people.map((person) => getDistinctName(person, people));
  expect(labels).toEqual(['Sam · Choir', 'Sam · Work', 'Kit']);
});
