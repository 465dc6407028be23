import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plusDays } from '../days';
import { fold } from '../text';
import { questionById, questionFor } from './questions';
import texts from './questions.json';

const IDS = Array.from({ length: 200 }, (_, index) => `q${String(index + 1).padStart(3, '0')}`);
const run = (coupleId, from, length) =>
  Array.from({ length }, (_, index) => questionFor(coupleId, plusDays(from, index)));

test('the list holds q001 to q200, all different and none gendered', () => {
  expect(Object.values(texts).flatMap(Object.keys)).toEqual(IDS);
  const all = IDS.map((id) => fold(questionById(id).text));
  expect(new Set(all).size).toBe(200);
  const gendered = /\b(he|she|him|her|his|hers|(boy|girl)(friend)?|husband|wife|(wo)?m[ae]n)\b/;
  expect(all.filter((text) => gendered.test(text) || !text.endsWith('?'))).toEqual([]);
});

test('any 200 days in a row ask every question once, and no two in a row share a category', () => {
  fc.assert(
    fc.property(fc.uuid(), fc.nat(109_000), (coupleId, offset) => {
      const asked = run(coupleId, plusDays('1900-01-01', offset), 200);
      expect(asked.map(({ id }) => id).sort()).toEqual(IDS);
      expect(asked.filter(({ category }, at) => category === asked[at - 1]?.category)).toEqual([]);
    }),
    { seed: 200, numRuns: 25 },
  );
});

test('each couple has an order of its own', () => {
  const couples = fc.sample(fc.uuid(), { seed: 7, numRuns: 30 });
  const weeks = couples.map((id) => JSON.stringify(run(id, '2026-02-14', 7)));
  expect(new Set(weeks).size).toBe(couples.length);
});

test('the order stays as it is, since partners may run different releases', () => {
  const asked = run('5d0c8f0e-6a3b-4c1d-9e2f-7b8a9c0d1e2f', '2026-02-14', 5).map(({ id }) => id);
  expect(asked.join(' ')).toMatchInlineSnapshot(`"q104 q030 q082 q070 q058"`);
});

test('a question from a later release asks for an update', () => {
  expect(questionById('q201')).toMatchObject({ id: 'q201', text: expect.stringMatching(/Update/) });
});
