import Mustache from 'mustache';
import { getPhotoPath, type PhotoDirectory, type Contents } from '@/domain/backup/format';
import { findCouple } from '@/domain/backup/selection';
import { daysTogether, localDay } from '@/domain/days';
import { formatsFor, type Region } from '@/domain/formats';
import { nameAt, PERSONAL, SEATS } from '@/domain/journals';
import { isKind, KINDS, PROFILE_ID, rulesOf, type DataOf, type Kind } from '@/domain/records/kinds';
import type { Revision } from '@/domain/records/record';
import { capitalised, compareText, formatCount, pluralise } from '@/domain/text';
import {
  buildRecordCard,
  buildRoundCards,
  type PageCard,
  type PageContext,
  type PagePhoto,
} from './cards';
import { PAGE, PARTS } from './template';

/** Memories come first. The other kinds follow as they are declared. */
const SECTION_KINDS = [...new Set<Kind>(['memory', 'trip', ...KINDS])].filter(
  (kind) => rulesOf(kind).role === 'content',
);
const SECTION_TITLES: Partial<Record<Kind, string>> = {
  memory: 'Memories',
  bucketItem: 'Bucket list',
  person: 'People',
};

function findExportedPhotos(
  { checksums }: Contents,
  directory: PhotoDirectory,
  ids: string[],
): PagePhoto[] {
  return ids.flatMap((id) => {
    const paths = [getPhotoPath(directory, id, 'thumb'), getPhotoPath(directory, id, 'full')];
    const [small, full] = paths.filter((path) => checksums[path]);
    return small ? { small, full: full ?? small } : [];
  });
}

function indexDisplayNames(
  records: Revision[],
  couple: DataOf<'couple'> | undefined,
): Map<string, string> {
  const names = new Map<string, string>(couple && SEATS.map((s) => [s, nameAt(couple.names, s)]));
  for (const { kind, id, data } of records) {
    if (isKind(kind) && data) names.set(id, rulesOf(kind).headline?.(data) ?? '');
  }
  return names;
}

function buildCards(records: Revision[], context: PageContext): PageCard[] {
  return records.flatMap((record) => {
    const { kind, data } =
      record.kind === 'replaced' ? (record.data as DataOf<'replaced'>) : record;
    return isKind(kind) && rulesOf(kind).headline && data
      ? buildRecordCard(kind, data, context)
      : [];
  });
}

function buildJournalView(contents: Contents, id: string, region: Region) {
  const formats = formatsFor(region);
  const all = contents.records.filter(({ journalId }) => journalId === id);
  const live = all.filter(({ deletedAt }) => !deletedAt);
  const deleted = all.filter(({ deletedAt }) => deletedAt);
  const filterByKind = (kind: Kind) => live.filter((record) => record.kind === kind);
  const couple = findCouple(live, id);
  const names = indexDisplayNames(live, couple);
  const findPhotos = (ids: string[]) => findExportedPhotos(contents, 'photos', ids);
  const context = { formats, locale: region.locale, names, findPhotos };
  const closedAt = contents.journals.find((journal) => journal.id === id)?.closedAt;
  const days = couple
    ? daysTogether(couple.startDate, localDay(closedAt ?? contents.exportedAt))
    : 0;

  const sections = [
    ...SECTION_KINDS.map((kind) => ({
      name: SECTION_TITLES[kind] ?? `${capitalised(rulesOf(kind).noun)}s`,
      cards: buildCards(filterByKind(kind), context),
    })),
    { name: 'Game', cards: buildRoundCards(live, context) },
    { name: 'Recently deleted', cards: buildCards(deleted, context), isCollapsed: true },
  ];
  return {
    label: id === PERSONAL ? 'Single journal' : closedAt ? 'Past journal' : 'Couple journal',
    title: names.get(id === PERSONAL ? PROFILE_ID : id) ?? 'Your journal',
    cover: findPhotos(couple?.photoIds ?? []),
    counter: couple && {
      days: formatCount(days),
      unit: pluralise(days, 'day'),
      since: closedAt
        ? `${formats.day(couple.startDate)} to ${formats.day(localDay(closedAt))}`
        : `Together since ${formats.day(couple.startDate)}`,
    },
    sections: sections
      .filter(({ cards }) => cards.length > 0)
      .map((section, index) => ({
        ...section,
        anchor: `${id}-${index}`,
        cards: section.cards.sort((a, b) => compareText(b.sortKey, a.sortKey)),
      })),
  };
}

/** The page that shows a backup in any browser. It has no script and makes no network request. */
export function renderPage(contents: Contents, region: Region): string {
  const usedJournalIds = new Set(contents.records.map(({ journalId }) => journalId));
  const ids = [...contents.journals.map(({ id }) => id).reverse(), PERSONAL];
  const vaultIds = contents.vault.map(({ id }) => id);
  const view = {
    exportedOn: formatsFor(region).day(localDay(contents.exportedAt)),
    journals: ids
      .filter((id) => usedJournalIds.has(id))
      .map((id) => buildJournalView(contents, id, region)),
    vault: findExportedPhotos(contents, 'vault', vaultIds),
  };
  return Mustache.render(PAGE, view, PARTS);
}
