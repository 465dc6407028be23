import { COUPLE } from '../../browser/support/phone';
import { LONGEST, LONGEST_COUPLE } from '../longest';

export default async function ({ open, stop }) {
  const empty = await open({
    seed: { couple: COUPLE },
    path: '/memories',
    controls: { denied: ['camera'] },
  });
  await stop(empty, 'empty');
  await empty.tap('Add memory', 'Save');
  await stop(empty, 'editor-error');
  await empty.tap('Take a photo');
  await stop(empty, 'camera-denied');

  const full = await open({ seed: { sample: true }, path: '/memories' });
  await stop(full, 'grid');
  await full.tap('The cabin with no signal');
  await stop(full, 'detail');
  await full.tap('Open photo 2');
  await full.page.getByRole('img', { name: /^Photo \d/ }).waitFor();
  await stop(full, 'viewer');
  await full.tap('Close', 'Edit');
  await full.fill({ Title: 'The cabin' });
  await stop(full, 'editor');
  await full.tap('Back');
  await stop(full, 'keep-draft');
  await full.tap('Discard', 'Delete');
  await stop(full, 'deleted');

  const data = {
    title: LONGEST.title,
    note: LONGEST.note,
    date: '2026-09-30',
    authorId: 'partner',
  };
  const records = [{ kind: 'memory', data }];
  const long = await open({ seed: { couple: LONGEST_COUPLE, records }, path: '/memories' });
  await stop(long, 'grid-longest');
  await long.tap(LONGEST.title);
  await stop(long, 'detail-longest');
}
