import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PERSONAL } from '@/domain/journals';
import { MAX_PHOTOS, MAX_TRIP_PHOTOS } from '@/domain/records/fields';
import { rulesOf } from '@/domain/records/kinds';
import { dayOf, type Entry } from '@/domain/records/record';
import { useApp, useSetting, useToday } from '@/state/hooks';
import { useModeJournal, useShownJournal } from '@/state/journalHooks';
import { useEntries, useEntry } from '@/state/recordHooks';
import { findPartnerName } from '@/state/vault/photoSharing';
import type { MoveOutTarget } from '@/state/vault/vault';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { ListScreen } from '@/ui/ListScreen';
import { createSection } from '@/ui/listSections';
import { useOverlays } from '@/ui/Overlays';
import { useAttempt } from '@/ui/useAttempt';
import { KIND_LOOKS } from '../records/kindLooks';

/** The kinds of record that have photos, in each mode. */
const SECTIONS = {
  couple: [
    { kind: 'memory', title: 'Memories' },
    { kind: 'trip', title: 'Trips' },
  ],
  single: [
    { kind: 'person', title: 'People' },
    { kind: 'dateLog', title: 'Dates' },
  ],
} as const;

type Candidate = Entry<'memory' | 'trip' | 'person' | 'dateLog'>;

const NEW_MEMORY_TITLE = 'A photo to keep';

const getHeadline = ({ kind, data }: Candidate): string => rulesOf(kind).headline?.(data) ?? '';
const isBelowPhotoLimit = ({ kind, data }: Candidate): boolean =>
  data.photoIds.length < (kind === 'trip' ? MAX_TRIP_PHOTOS : MAX_PHOTOS);

/** Asks which record gets the vault photo `id`. Moving a photo out needs no subscription. */
export function MoveOut({ id }: { id: string }): ReactNode {
  const app = useApp();
  const mode = useSetting('mode') ?? 'couple';
  const journal = useModeJournal();
  const today = useToday();
  const seat = useShownJournal()?.seat;
  const origin = useEntry(PERSONAL, 'vaultPhoto', id).entry?.data.origin;
  const sections = SECTIONS[mode];
  const firstList = useEntries(journal.id, sections[0].kind);
  const secondList = useEntries(journal.id, sections[1].kind);
  const { ask, toast } = useOverlays();
  const { run } = useAttempt();

  const moveToRecord = (headline: string, target: MoveOutTarget) =>
    run(async () => {
      const partnerName = await findPartnerName(app, target.journalId);
      const isConfirmed = await ask({
        title: `Move it to “${headline}”?`,
        message: `It will no longer be end-to-end encrypted${partnerName ? `, and ${partnerName} will see it` : ''}.`,
        answers: [{ value: true, label: 'Move out', variant: 'primary' }],
      });
      if (!isConfirmed) return;
      await app.privacy.vault.moveOut(id, target);
      toast(`Moved to “${headline}”`);
      router.dismissTo('/vault');
    });

  const moveToNewMemory = () =>
    moveToRecord(NEW_MEMORY_TITLE, {
      journalId: journal.id,
      kind: 'memory',
      id: app.services.crypto.uuid(),
      newData: { title: NEW_MEMORY_TITLE, date: today, authorId: seat },
    });

  const candidates = journal.readOnly
    ? []
    : [...firstList.entries, ...secondList.entries].filter(isBelowPhotoLimit);
  const isOrigin = (candidate: Candidate) => candidate.id === origin?.id;
  const others = candidates.filter((candidate) => !isOrigin(candidate));
  const items = [
    ...createSection('Where it came from', candidates.filter(isOrigin)),
    ...sections.flatMap(({ kind, title }) =>
      createSection(
        title,
        others.filter((other) => other.kind === kind),
      ),
    ),
  ];
  const canAddMemory = mode === 'couple' && !journal.readOnly;
  const nextStep = canAddMemory
    ? 'Give the photo a memory of its own.'
    : 'Add a person or a date first, and the photo can go there.';

  return (
    <ListScreen<Candidate>
      overline="Move out"
      title="Where to?"
      loading={firstList.status === 'ready' ? secondList : firstList}
      items={items}
      action={
        canAddMemory ? { label: 'New memory', icon: 'add', onPress: moveToNewMemory } : undefined
      }
      renderItem={(candidate) => {
        const { journalId, kind } = candidate;
        const headline = getHeadline(candidate);
        const day = dayOf(candidate);
        return (
          <ListGroup>
            <ListRow
              icon={KIND_LOOKS[kind].icon}
              tone={KIND_LOOKS[kind].tone}
              title={headline}
              detail={day && app.formats.shortDay(day)}
              lines={2}
              onPress={() => moveToRecord(headline, { journalId, kind, id: candidate.id })}
            />
          </ListGroup>
        );
      }}
      empty={{
        ...KIND_LOOKS[sections[0].kind],
        title: 'Nowhere to put it yet',
        message: journal.readOnly
          ? 'A past journal is read-only. Start a new one, or switch mode in Settings.'
          : nextStep,
      }}
    />
  );
}
