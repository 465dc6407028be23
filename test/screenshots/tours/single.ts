import { drawn } from '../../browser/support/dating';
import { daysFromToday, PROFILE } from '../../browser/support/phone';
import { LONGEST } from '../longest';

export default async function ({ open, stop }) {
  const fresh = await open({ paid: true });
  await fresh.tap('Single');
  await fresh.fill({ 'Your name': 'Alex' });
  await stop(fresh, 'start');
  await fresh.tap('Continue');
  await fresh.sees('Add your first person');
  await stop(fresh, 'people-empty');
  await fresh.tap('Stats');
  await stop(fresh, 'stats-empty');
  await fresh.tap('Dates');
  await stop(fresh, 'dates-empty');
  await fresh.tap('Add date', 'Save');
  await stop(fresh, 'date-editor-errors');
  await fresh.tap('Back', 'People', 'Add person');
  await fresh.fill({ 'Name or nickname': 'Robin' });
  await fresh.tap('Save', 'Robin');
  await stop(fresh, 'person-empty');

  const full = await open({ seed: { sample: true, mode: 'single' } });
  await stop(full, 'people');
  await full.tap('Noor');
  await stop(full, 'person');
  await full.tap('Delete');
  await stop(full, 'person-delete');
  await full.tap('Cancel', 'Edit');
  await stop(full, 'person-editor');
  await full.tap('Back', 'Back', 'Dates');
  await stop(full, 'dates');
  await full.tap(/Noor Osteria/);
  await stop(full, 'date');
  await full.tap('Edit');
  await stop(full, 'date-editor');
  await full.tap('Back', 'Back', 'Stats');
  await drawn(full, /^Line chart/);
  await stop(full, 'stats');
  await full.text('Most visited places').scrollIntoViewIfNeeded();
  await stop(full, 'stats-chart');
  await full.tap('Month', 'Previous month', 'Show as text');
  await stop(full, 'stats-month');
  await full.tap('All time', 'Recap');
  await drawn(full, /^My story/);
  await stop(full, 'recap');
  await full.tap('Back', 'Settings', 'Name and currency');
  await stop(full, 'profile');

  const words = { notes: LONGEST.answer, feelingTag: LONGEST.name, place: LONGEST.title };
  const date = {
    personId: 'long',
    date: daysFromToday(0),
    feeling: 2,
    spent: '999999999999.999',
    currency: 'JOD',
    ...words,
  };
  const person = { name: LONGEST.otherName, metVia: LONGEST.title, notes: LONGEST.answer };
  const records = [
    { kind: 'person', id: 'long', data: person },
    { kind: 'dateLog', data: date },
  ];
  const long = await open({ seed: { profile: PROFILE, records } });
  await stop(long, 'people-longest');
  await long.tap(LONGEST.otherName);
  await stop(long, 'person-longest');
  await long.tap('Back', 'Dates');
  await stop(long, 'dates-longest');
  await long.tap(/harbour wall/);
  await stop(long, 'date-longest');
  await long.tap('Back', 'Add date');
  await stop(long, 'date-editor-longest');
  await long.tap('Back', 'Stats');
  await drawn(long, /^Line chart/);
  await stop(long, 'stats-longest');
  await long.tap('Recap', 'Show amounts');
  await drawn(long, /spent/);
  await stop(long, 'recap-longest');
}
