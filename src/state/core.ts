import { createStore, type StoreApi } from 'zustand/vanilla';
import { formatsFor, type Formats } from '@/domain/formats';
import { openDevice } from '@/services/deviceFormat';
import { PhotoStore } from '@/services/photoStore';
import { RecordStore } from '@/services/records/recordStore';
import type { Services } from '@/services/services';
import { createClock, type Clock } from './clock';
import type { Drafts } from './drafts';
import { createEdits, type Edits } from './edits';
import { withGuardedWrites } from './guardedWrites';
import { createPhotoLibrary, type PhotoLibrary } from './photoLibrary';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import { openStored, type Stored } from './stored';

/** The journal on this device, which every feature builds on. It needs no account and no network. */
export interface Core {
  services: Services;
  settings: Stored<Settings>;
  drafts: Stored<Drafts>;
  records: RecordStore;
  edits: Edits;
  photos: PhotoStore;
  photoLibrary: PhotoLibrary;
  clock: Clock;
  formats: Formats;
  /** The past journal that is on screen in place of the open one. */
  visiting: StoreApi<{ journalId: string | null }>;
  /** Registers how to stop something that runs for as long as the app does. */
  onClose(stop: () => void): void;
  close(): void;
}

export async function openCore(given: Services): Promise<Core> {
  let closed = false;
  const stops: (() => void)[] = [];
  const services = withGuardedWrites(given, () => closed);
  const { storage, files, system } = services;

  const keys = await openDevice(services);
  const [settings, drafts] = await Promise.all([
    openStored(storage, 'settings', DEFAULT_SETTINGS),
    openStored<Drafts>(storage, 'drafts', {}),
  ]);
  const records = new RecordStore(storage, keys);
  const photos = new PhotoStore(files);
  return {
    services,
    settings,
    drafts,
    records,
    edits: createEdits(services, records, settings),
    photos,
    photoLibrary: createPhotoLibrary(services, photos, records, drafts),
    clock: createClock(system),
    formats: formatsFor(system.region),
    visiting: createStore<{ journalId: string | null }>(() => ({ journalId: null })),
    onClose: (stop) => void (closed ? stop() : stops.push(stop)),
    close() {
      closed = true;
      stops.splice(0).forEach((stop) => stop());
    },
  };
}
