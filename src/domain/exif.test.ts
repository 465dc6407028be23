import { expect, test } from 'vitest';
import { parseExifDay } from './exif';

test.each(['2021:03:14 00:00:00', '2021:03:14 23:59:59', '2021-03-14T23:59:59-08:00'])(
  'parses the wall-clock day of %s',
  (timestamp) => expect(parseExifDay(timestamp)).toBe('2021-03-14'),
);

test.each([
  undefined,
  20210314,
  '',
  '0000:00:00 00:00:00',
  '    :  :     :  :  ',
  '2021:02:30 12:00:00',
  '0001:01:01 00:00:00',
])('returns undefined for %j', (timestamp) => expect(parseExifDay(timestamp)).toBeUndefined());
