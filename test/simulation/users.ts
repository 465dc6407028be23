import { PERSONAL } from '@/domain/journals';
import { bringBack, listRecentlyDeleted, removeForGood } from '@/state/recentlyDeleted';
import { answerData, memoryData } from '../backend/phones';

// Few of each, so that edits cross often.
const IDS = ['a', 'b', 'c'];
const GAME_DAYS = ['2026-05-01', '2026-05-02', '2026-05-03'];

/** What someone can do on a phone. Each goes through the calls that the screens make. */
export function createUserActions({ random, witness, journalId }) {
  let saves = 0;
  // The person's id is the seat, so that record keys are unique across both personal journals.
  const pickRecord = ({ seat }) =>
    random.nextInt(5) === 0
      ? { journalId: PERSONAL, kind: 'person', id: seat }
      : { journalId, kind: 'memory', id: random.pickItem(IDS) };
  const pickDeletedItem = async (phone) =>
    random.pickItem(await listRecentlyDeleted(phone.app, pickRecord(phone).journalId));

  async function save(phone, ref, changes) {
    await phone.app.edits.save(
      ref,
      changes,
      { memory: memoryData(), person: { name: 'Kim' } }[ref.kind],
    );
    witness.noteSave(phone, changes);
  }

  return {
    write(phone) {
      const ref = pickRecord(phone);
      return save(phone, ref, { [ref.kind === 'memory' ? 'note' : 'notes']: `note ${++saves}` });
    },
    async addPhoto(phone) {
      const [ref, picture] = [pickRecord(phone), `picture ${++saves}`];
      const id = await phone.app.photoLibrary.add(picture);
      witness.notePhoto(id, picture);
      const earlier = (await phone.dataOf(ref))?.photoIds ?? [];
      await save(phone, ref, { photoIds: [...earlier.slice(-1), id] });
    },
    answer(phone) {
      const date = random.pickItem(GAME_DAYS);
      const data = answerData(date, phone.seat, `${phone.seat} on ${date} (${++saves})`);
      return save(phone, { journalId, kind: 'gameAnswer', id: `${date}:${phone.seat}` }, data);
    },
    remove: (phone) => phone.app.edits.remove([pickRecord(phone)]),
    bringBack: (phone) =>
      pickDeletedItem(phone).then((item) => item && bringBack(phone.app, item.ref)),
    removeForGood: (phone) =>
      pickDeletedItem(phone).then((item) => item && removeForGood(phone.app, [item.ref])),
  };
}
