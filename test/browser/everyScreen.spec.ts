import { textsInView } from '../screenshots/texts';
import { runTours } from '../screenshots/tour';
import { expect } from './support/fixtures';

const viewport = { width: 320, height: 640 };

runTours('Every screen is accessible and fits a small phone', { viewport }, async (phone) => {
  await phone.isAccessible();
  const texts = await textsInView(phone.page);
  expect(texts.filter(({ right }) => right > viewport.width + 1)).toEqual([]);
});
