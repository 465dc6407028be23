import { localDay, type Day } from '@/domain/days';
import { PERSONAL, type Mode } from '@/domain/journals';
import { PHOTO_SIZES } from '@/domain/photos';
import { kinds, type DataOf, type Kind } from '@/domain/records/kinds';
import { wipeDevice } from '@/services/deviceFormat';
import type { Services } from '@/services/services';
import { openCore, type Core } from '@/state/core';
import { startCoupleJournal, startSingleJournal } from '@/state/setUp';
import { sampleCouple } from './couple';
import { paintPicture, type Scene } from './pictures';
import { sampleSingle } from './single';

export interface SeedRecord {
  kind: Kind;
  id?: string;
  data: object;
  /** Pictures to paint for it. */
  scenes?: Scene[];
  /** Puts a plan in the personal journal. */
  personal?: boolean;
}

/** A journal to start from. An empty one leaves a fresh install. */
export interface Seed {
  /** Starts from the sample journal of both modes. The other fields override it or add to it. */
  sample?: boolean;
  mode?: Mode;
  couple?: Pick<DataOf<'couple'>, 'startDate' | 'names'>;
  cover?: Scene;
  profile?: DataOf<'profile'>;
  records?: SeedRecord[];
}

function withSample(seed: Seed, today: Day): Seed {
  const parts = [sampleCouple(today), sampleSingle(today), seed];
  return { ...Object.assign({}, ...parts), records: parts.flatMap(({ records }) => records ?? []) };
}

async function addPicture({ services, photos }: Core, scene: Scene): Promise<string> {
  const id = services.crypto.uuid();
  for (const size of PHOTO_SIZES) await photos.write(id, size, paintPicture(scene, size));
  return id;
}

/** Replaces everything on the device with the seed's journal. */
export async function plant(services: Services, given: Seed): Promise<void> {
  const seed = given.sample ? withSample(given, localDay(services.system.now())) : given;
  await wipeDevice(services);
  const core = await openCore(services);
  if (seed.profile) await startSingleJournal(core, seed.profile);
  const coupleId = seed.couple ? await startCoupleJournal(core, seed.couple) : PERSONAL;
  if (seed.cover) {
    const photoIds = [await addPicture(core, seed.cover)];
    await core.edits.save({ journalId: coupleId, kind: 'couple', id: coupleId }, { photoIds });
  }

  const records = [];
  for (const { kind, id = services.crypto.uuid(), data, scenes, personal } of seed.records ?? []) {
    const photos = scenes && {
      photoIds: await Promise.all(scenes.map((scene) => addPicture(core, scene))),
    };
    const journalId = personal || kinds[kind].livesIn === 'personal' ? PERSONAL : coupleId;
    records.push({ journalId, kind, id, data: kinds[kind].schema.parse({ ...data, ...photos }) });
  }
  await core.edits.revise(records, (_, { data }) => ({ data, deletedAt: null }));
  await core.settings.update(({ mode }) => ({ mode: seed.mode ?? mode, offerPending: false }));
  core.close();
}
