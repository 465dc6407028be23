import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PERSONAL } from '@/domain/journals';
import { MAX_PHOTOS, MAX_TRIP_PHOTOS } from '@/domain/records/fields';
import { rulesOf } from '@/domain/records/kinds';
import type { Entry } from '@/domain/records/record';
import { useApp, useSetting, useToday } from '@/state/hooks';
import { useModeJournal, useShownJournal } from '@/state/journalHooks';
import { useEntries, useEntry } from '@/state/recordHooks';
import type { Destination } from '@/state/vault/vault';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { ListScreen, titled } from '@/ui/ListScreen';
import { useOverlays } from '@/ui/Overlays';
import { useAttempt } from '@/ui/useAttempt';
import { KIND_LOOKS } from '../records/kindLooks';
import { usePartnerIn } from './usePartnerIn';

/** The kinds of record that hold photos, in each mode. */
const ALBUMS = {
  couple: [
    { kind: 'memory', title: 'Memories' },
    { kind: 'trip', title: 'Trips' },
  ],
  single: [
    { kind: 'person', title: 'People' },
    { kind: 'dateLog', title: 'Dates' },
  ],
} as const;

type Album = Entry<'memory' | 'trip' | 'person' | 'dateLog'>;

const NEW_MEMORY_TITLE = 'A photo to keep';

const nameOf = ({ kind, data }: Album): string => rulesOf(kind).headline?.(data) ?? '';
const hasRoom = ({ kind, data }: Album): boolean =>
  data.photoIds.length < (kind === 'trip' ? MAX_TRIP_PHOTOS : MAX_PHOTOS);

/** Asks where in the journal a vault photo should go. Getting one's photo back needs no plan. */
export function MoveOut({ id }: { id: string }): ReactNode {
  const { privacy, services, formats } = useApp();
  const mode = useSetting('mode') ?? 'couple';
  const journal = useModeJournal();
  const newMemory = {
    title: NEW_MEMORY_TITLE,
    date: useToday(),
    authorId: useShownJournal()?.seat,
  };
  const partner = usePartnerIn(journal.id);
  const origin = useEntry(PERSONAL, 'vaultPhoto', id).entry?.data.origin;
  const [first, second] = ALBUMS[mode];
  const firsts = useEntries(journal.id, first.kind);
  const seconds = useEntries(journal.id, second.kind);
  const { ask, toast } = useOverlays();
  const { run } = useAttempt();

  const moveTo = (name: string, destination: Destination) =>
    run(async () => {
      const isSure = await ask({
        title: `Move it to “${name}”?`,
        message: `It will no longer be end-to-end encrypted${partner ? `, and ${partner} will see it` : ''}.`,
        answers: [{ value: true, label: 'Move out', variant: 'primary' }],
      });
      if (!isSure) return;
      await privacy.vault.moveOut(id, destination);
      toast(`Moved to “${name}”`);
      router.dismissTo('/vault');
    });

  const toNewMemory = () =>
    moveTo(NEW_MEMORY_TITLE, {
      journalId: journal.id,
      kind: 'memory',
      id: services.crypto.uuid(),
      newData: newMemory,
    });

  const albums = journal.readOnly ? [] : [...firsts.entries, ...seconds.entries].filter(hasRoom);
  const others = ({ kind, title }: typeof first | typeof second) =>
    titled(
      title,
      albums.filter((album) => album.kind === kind && album.id !== origin?.id),
    );
  const cameFrom = albums.filter((album) => album.id === origin?.id);
  const canAddMemory = mode === 'couple' && !journal.readOnly;
  const firstStep = canAddMemory
    ? 'Give the photo a memory of its own.'
    : 'Add a person or a date first, and the photo can go there.';

  return (
    <ListScreen<Album>
      overline="Move out"
      title="Where to?"
      loading={firsts.status === 'ready' ? seconds : firsts}
      items={[...titled('Where it came from', cameFrom), ...others(first), ...others(second)]}
      action={canAddMemory ? { label: 'New memory', icon: 'add', onPress: toNewMemory } : undefined}
      renderItem={(album) => {
        const { journalId, kind, data } = album;
        const day = rulesOf(kind).when?.(data);
        return (
          <ListGroup>
            <ListRow
              icon={KIND_LOOKS[kind].icon}
              tone={KIND_LOOKS[kind].tone}
              title={nameOf(album)}
              detail={day && formats.shortDay(day)}
              lines={2}
              onPress={() => moveTo(nameOf(album), { journalId, kind, id: album.id })}
            />
          </ListGroup>
        );
      }}
      empty={{
        ...KIND_LOOKS[first.kind],
        title: 'Nowhere to put it yet',
        message: journal.readOnly
          ? 'A past journal is read-only. Start a new one, or switch mode in Settings.'
          : firstStep,
      }}
    />
  );
}
