import Mustache from 'mustache';
import { pathOf, type Album, type Contents } from '@/domain/backup/format';
import { coupleOf } from '@/domain/backup/selection';
import { daysTogether, localDay } from '@/domain/days';
import { formatsFor, type Region } from '@/domain/formats';
import { nameAt, PERSONAL, SEATS } from '@/domain/journals';
import { isKind, KINDS, PROFILE_ID, rulesOf, type DataOf, type Kind } from '@/domain/records/kinds';
import type { Revision } from '@/domain/records/record';
import { capitalised, compareText } from '@/domain/text';
import { recordCard, roundCards, type PageCard, type PageContext, type PagePhoto } from './cards';
import { PAGE, PARTS } from './template';

/** Memories lead. The other kinds follow as they are declared. */
const SECTION_KINDS = [...new Set<Kind>(['memory', 'trip', ...KINDS])].filter(
  (kind) => rulesOf(kind).role === 'content',
);
const ODD_PLURALS: Partial<Record<Kind, string>> = {
  memory: 'Memories',
  bucketItem: 'Bucket list',
  person: 'People',
};

function photosIn({ checksums }: Contents, album: Album, ids: string[]): PagePhoto[] {
  return ids.flatMap((id) => {
    const paths = [pathOf(album, id, 'thumb'), pathOf(album, id, 'full')];
    const [small, full] = paths.filter((path) => checksums[path]);
    return small ? { small, full: full ?? small } : [];
  });
}

function namesIn(records: Revision[], couple: DataOf<'couple'> | undefined): Map<string, string> {
  const names = new Map<string, string>(couple && SEATS.map((s) => [s, nameAt(couple.names, s)]));
  for (const { kind, id, data } of records) {
    if (isKind(kind) && data) names.set(id, rulesOf(kind).headline?.(data) ?? '');
  }
  return names;
}

function cardsOf(records: Revision[], context: PageContext): PageCard[] {
  return records.flatMap((record) => {
    const { kind, data } =
      record.kind === 'replaced' ? (record.data as DataOf<'replaced'>) : record;
    return isKind(kind) && rulesOf(kind).headline && data ? recordCard(kind, data, context) : [];
  });
}

function journalView(contents: Contents, id: string, region: Region) {
  const formats = formatsFor(region);
  const all = contents.records.filter(({ journalId }) => journalId === id);
  const live = all.filter(({ deletedAt }) => !deletedAt);
  const deleted = all.filter(({ deletedAt }) => deletedAt);
  const ofKind = (kind: Kind) => live.filter((record) => record.kind === kind);
  const couple = coupleOf(live, id);
  const names = namesIn(live, couple);
  const photosFor = (ids: string[]) => photosIn(contents, 'photos', ids);
  const context = { formats, locale: region.locale, names, photosFor };
  const closedAt = contents.journals.find((journal) => journal.id === id)?.closedAt;
  const days = couple && daysTogether(couple.startDate, localDay(closedAt ?? contents.exportedAt));

  const sections = [
    ...SECTION_KINDS.map((kind) => ({
      name: ODD_PLURALS[kind] ?? `${capitalised(rulesOf(kind).noun)}s`,
      cards: cardsOf(ofKind(kind), context),
    })),
    { name: 'Game', cards: roundCards(live, context) },
    { name: 'Recently deleted', cards: cardsOf(deleted, context), folded: true },
  ];
  return {
    label: id === PERSONAL ? 'Single journal' : closedAt ? 'Past journal' : 'Couple journal',
    title: names.get(id === PERSONAL ? PROFILE_ID : id) ?? 'Your journal',
    cover: photosFor(couple?.photoIds ?? []),
    counter: couple && {
      days: days?.toLocaleString('en'),
      unit: days === 1 ? 'day' : 'days',
      since: closedAt
        ? `${formats.day(couple.startDate)} to ${formats.day(localDay(closedAt))}`
        : `Together since ${formats.day(couple.startDate)}`,
    },
    sections: sections
      .filter(({ cards }) => cards.length > 0)
      .map((section, index) => ({
        ...section,
        anchor: `${id}-${index}`,
        cards: section.cards.sort((a, b) => compareText(b.order, a.order)),
      })),
  };
}

/** The page that shows a backup in any browser. It has no script and asks the network for nothing. */
export function renderPage(contents: Contents, region: Region): string {
  const inUse = new Set(contents.records.map(({ journalId }) => journalId));
  const ids = [...contents.journals.map(({ id }) => id).reverse(), PERSONAL];
  const vaultIds = contents.vault.map(({ id }) => id);
  const view = {
    exportedOn: formatsFor(region).day(localDay(contents.exportedAt)),
    journals: ids.filter((id) => inUse.has(id)).map((id) => journalView(contents, id, region)),
    vault: photosIn(contents, 'vault', vaultIds),
  };
  return Mustache.render(PAGE, view, PARTS);
}
