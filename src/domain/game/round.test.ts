import { describe, expect, test } from 'vitest';
import { daysStillOpen, findUnmarkedDays, playedRounds, scoreOf, streakOf } from './history';
import { assembleRound, awaitsMark, matchesIn, mayAnswer } from './round';

const TODAY = '2026-03-10';
const ONE_PHONE = { seat: 'owner', linkState: 'none', partnerSeatTaken: false };
const linked = (seat) => ({ seat, linkState: 'linked', partnerSeatTaken: true });
const withheld = (seat) => ({ date: TODAY, seat, questionId: 'q007' });
const given = (seat) => ({ ...withheld(seat), answer: `${seat} says`, guess: `${seat} guesses` });
const round = (member, answers, more = {}) =>
  assembleRound({ coupleId: 'couple', date: TODAY, member, answers, marks: {}, ...more });

describe('a round', () => {
  test('on one phone hides the first answer from both, and closes it to changes', () => {
    const waiting = round(ONE_PHONE, { owner: given('owner') });
    expect(waiting).toMatchObject({ state: 'waiting', toPlay: ['partner'] });
    expect(JSON.stringify(waiting)).not.toMatch(/says|guesses/);
    expect(mayAnswer(waiting, 'owner', TODAY)).toBe(false);
  });

  test('on two phones shows your own answer, which can change until the reveal', () => {
    const waiting = round(linked('partner'), { partner: given('partner') });
    expect(waiting.sides.partner.words.answer).toBe('partner says');
    expect(mayAnswer(waiting, 'partner', TODAY)).toBe(true);
    expect(mayAnswer(waiting, 'owner', TODAY)).toBe(false);

    const both = round(linked('partner'), { partner: given('partner'), owner: given('owner') });
    expect(both.state).toBe('revealed');
    expect(both.sides.owner.words).toEqual({ answer: 'owner says', guess: 'owner guesses' });
    expect(mayAnswer(both, 'partner', TODAY)).toBe(false);
  });

  test("keeps hiding what the partner typed on the owner's phone before they linked", () => {
    const waiting = round(linked('owner'), { partner: given('partner') });
    expect(JSON.stringify(waiting)).not.toMatch(/says|guesses/);
  });

  test("is neither shown nor changeable while the other's words are on their way", () => {
    const between = round(linked('owner'), { owner: given('owner'), partner: withheld('partner') });
    expect(between.state).toBe('revealing');
    expect(mayAnswer(between, 'owner', TODAY)).toBe(false);
    expect(awaitsMark(between)).toBe(false);
  });

  test("of a later day opens only once the partner has played it, with the partner's question", () => {
    const yesterday = '2026-03-09';
    expect(mayAnswer(round(linked('owner'), {}), 'owner', yesterday)).toBe(false);
    const opened = round(linked('owner'), { partner: withheld('partner') });
    expect(mayAnswer(opened, 'owner', yesterday)).toBe(true);
    expect(opened.question.id).toBe('q007');
  });

  test('asks each phone for the marks of its own seats', () => {
    const answers = { owner: given('owner'), partner: given('partner') };
    const marks = { owner: { matched: true } };
    const seen = [ONE_PHONE, linked('owner'), linked('partner')].map((member) =>
      round(member, answers, { marks }),
    );
    expect(seen.map(awaitsMark)).toEqual([true, false, true]);
    expect(seen.map(matchesIn)).toEqual([1, 1, 1]);
  });
});

describe('the history', () => {
  const BOTH = ['owner', 'partner'];
  const history = (seatsByDay) =>
    playedRounds(
      Object.entries(seatsByDay).flatMap(([day, seats]) =>
        seats.map((seat) => ({ data: { date: `2026-${day}`, seat } })),
      ),
    );

  test('offers the rounds that wait for this phone, and those with only a draft', () => {
    const rounds = history({
      '03-11': ['partner'],
      '03-10': ['partner'],
      '03-08': ['owner'],
      '03-07': BOTH,
      '03-01': ['partner'],
    });
    const drafted = ['2026-03-07', '2026-03-09'];
    const open = (member) => daysStillOpen(rounds, drafted, member, TODAY);
    expect(open(linked('owner'))).toEqual(['2026-03-11', '2026-03-09', '2026-03-01']);
    expect(open(linked('partner'))).toEqual(['2026-03-09', '2026-03-08']);
  });

  test.each([
    ['the owner, who has marked', linked('owner'), []],
    ['the partner, who has not', linked('partner'), ['2026-03-09']],
    ['a shared phone', ONE_PHONE, ['2026-03-09']],
  ])("yesterday's reveal stays open until it is marked: %s", (_, member, expectedDays) => {
    const rounds = history({ '03-10': BOTH, '03-09': BOTH, '03-08': ['owner'], '03-07': BOTH });
    const marks = [{ data: { date: '2026-03-09', seat: 'owner', matched: true } }];
    expect(findUnmarkedDays(rounds, marks, member, TODAY)).toEqual(expectedDays);
  });

  test.each([
    [3, { '03-11': BOTH, '03-10': BOTH, '03-09': BOTH, '03-08': BOTH, '03-06': BOTH }],
    [2, { '03-10': ['owner'], '03-09': BOTH, '03-08': BOTH }],
    [1, { '03-10': BOTH, '03-09': ['owner'], '03-08': BOTH }],
    [0, { '03-08': BOTH }],
  ])('counts a streak of %i', (streak, seatsByDay) => {
    expect(streakOf(history(seatsByDay), TODAY)).toBe(streak);
  });

  test('credits a match to the one who guessed', () => {
    const mark = (seat, matched) => ({ data: { seat, matched } });
    expect(scoreOf([mark('owner', true), mark('owner', false), mark('partner', false)])).toEqual({
      owner: { right: 0, marked: 1 },
      partner: { right: 1, marked: 2 },
    });
  });
});
