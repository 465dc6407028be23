import { MAX_ANSWER, MAX_NAME, MAX_NOTE, MAX_TITLE } from '@/domain/records/fields';

const filled = (words, length) =>
  words.repeat(Math.ceil(length / words.length)).slice(0, length - 1) + 'x';

/** The most that each sort of field takes. The second name can't be broken at a space. */
export const LONGEST = {
  name: filled('Maximiliana Wilhelmina ', MAX_NAME),
  otherName: filled('Wolfeschlegelsteinhausen', MAX_NAME),
  title: filled('The evening we walked the whole harbour wall ', MAX_TITLE),
  answer: filled('Something warm with far too much cheese on top. ', MAX_ANSWER),
  note: filled('We talked until the lamps came on and the last ferry had gone. ', MAX_NOTE),
};

export const LONGEST_COUPLE = { startDate: '1971-02-14', names: [LONGEST.name, LONGEST.otherName] };
