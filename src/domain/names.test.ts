import { expect, test } from 'vitest';
import { shortenName } from './names';

test('a name of up to 16 characters is kept', () => {
  expect(shortenName('Anna-Maria Jones')).toBe('Anna-Maria Jones');
});

test('a longer name is truncated without splitting an emoji', () => {
  expect(shortenName('Maximiliana Wi👩🏽‍🚀lhelmina')).toBe('Maximiliana Wi👩🏽‍🚀…');
});
