import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY_MS, toInstant } from '@/domain/days';
import { NO_ENTITLEMENT } from '@/domain/entitlement';
import { SEALED_SIGNATURE } from '@/domain/photos';
import { JOURNAL_NOT_HELD } from '@/domain/sync/standing';
import { fakeJpeg } from '../support/memoryDevice';
import { answerData, memoryData, newEmail } from './phones';
import { onEachBackend } from './servers';

const LIFETIME = { active: true, product: 'lifetime', expiresAt: null };

const change = (journalId, fields) => ({
  changeId: randomUUID(),
  journalId,
  kind: 'memory',
  id: randomUUID(),
  updatedAt: toInstant(Date.now() - DAY_MS),
  deletedAt: null,
  baseVersion: null,
  data: memoryData(),
  ...fields,
});
const edit = (earlier, ms, fields) => ({
  ...earlier,
  changeId: randomUUID(),
  updatedAt: toInstant(Date.parse(earlier.updatedAt) + ms),
  ...fields,
});
const header = (id) =>
  change(id, { kind: 'couple', id, data: { startDate: '2024-02-14', names: ['Ada', 'Ben'] } });
const failsWith = (call, code) => expect(call).rejects.toMatchObject({ code });
const ofKind = async (user, kind, since = null) =>
  (await user.pull(since, 0)).records.filter((record) => record.kind === kind);

onEachBackend('the backend contract', (server) => {
  async function signIn(email = newEmail(), deviceName = 'Phone') {
    await server.backend.requestCode(email);
    const reply = await server.backend.signIn({ email, code: server.codeFor(email), deviceName });
    return { ...server.backend.session(reply.token), ...reply, email };
  }

  async function couple() {
    const [owner, partner, id] = [await signIn(), await signIn(), randomUUID()];
    await owner.push([header(id)]);
    await partner.accept((await owner.invite(id, LIFETIME)).code);
    return { owner, partner, id };
  }

  test('a code signs in once, and an address keeps its account', async () => {
    const { email, userId } = await signIn();
    const again = { email, code: server.codeFor(email) ?? '000000', deviceName: 'Phone' };
    await failsWith(server.backend.signIn(again), 'wrong_code');
    expect((await signIn(email)).userId).toBe(userId);
  });

  test('a push can be repeated, and one bad change blocks no other', async () => {
    const { owner, id } = await couple();
    const changes = [
      change(id, { data: memoryData({ title: ' ' }) }),
      change(id),
      change(randomUUID()),
    ];
    const results = await owner.push(changes);
    expect(results.map(({ status }) => status)).toEqual(['refused', 'applied', 'refused']);
    expect(results[0].reason).toBe('title: Required');
    expect(await owner.push(changes)).toEqual(results);
    const { baseVersion, ...stored } = changes[1];
    expect(await ofKind(owner, 'memory')).toEqual([{ ...stored, version: results[1].version }]);
  });

  test('a pull comes in pages, and a push has a limit', async () => {
    const { owner, partner, id } = await couple();
    const many = Array.from({ length: 1001 }, () => change(id));
    await failsWith(owner.push(many), 'too_large');
    await owner.push(many.slice(1));
    const first = await partner.pull(null, 0);
    const second = await partner.pull(first.cursor, 0);
    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    expect(first.records.length + second.records.length).toBe(1001);
  });

  test('a waiting pull is woken by a push and by an unlink, and can be given up', async () => {
    const { owner, partner, id } = await couple();
    const forRecord = partner.pull((await partner.pull(null, 0)).cursor, 25);
    await owner.push([change(id)]);
    expect((await forRecord).records).toHaveLength(1);
    const forUnlink = partner.pull((await forRecord).cursor, 25);
    await owner.unlink(id);
    expect((await forUnlink).couples).toMatchObject([{ linkState: 'unlinked' }]);
    await failsWith(
      partner.pull((await forUnlink).cursor, 25, AbortSignal.timeout(20)),
      'unreachable',
    );
  });

  test('of two edits that cross, the later stands and the other is kept', async () => {
    const { owner, partner, id } = await couple();
    const first = change(id);
    const [{ version: baseVersion }] = await owner.push([first]);
    await owner.push([edit(first, 20, { baseVersion, data: memoryData({ note: 'later' }) })]);
    const earlier = edit(first, 10, { baseVersion, data: memoryData({ note: 'earlier' }) });
    expect(await partner.push([earlier])).toMatchObject([
      { status: 'superseded', current: { data: { note: 'later' } } },
    ]);
    expect(await ofKind(owner, 'replaced')).toMatchObject([{ data: { data: earlier.data } }]);
  });

  test('an answer is withheld until the reveal, and fixed after it', async () => {
    const { owner, partner, id } = await couple();
    const answer = (seat, text) =>
      change(id, {
        kind: 'gameAnswer',
        id: `2026-05-01:${seat}`,
        data: answerData('2026-05-01', seat, text),
      });
    await owner.push([answer('owner', 'Lisbon')]);
    const before = await partner.pull(null, 0);
    expect(JSON.stringify(before)).not.toContain('Lisbon');
    expect(await owner.push([answer('partner', 'Oslo')])).toMatchObject([{ status: 'refused' }]);
    await partner.push([answer('partner', 'Porto')]);
    const revealed = await ofKind(partner, 'gameAnswer', before.cursor);
    expect(revealed.map(({ data }) => data.answer).sort()).toEqual(['Lisbon', 'Porto']);
    expect(await owner.push([answer('owner', 'Porto')])).toMatchObject([
      { status: 'refused', current: { data: { answer: 'Lisbon' } } },
    ]);
  });

  test('an invite is the owner’s, can be cancelled, and works once', async () => {
    const [owner, partner, id] = [await signIn(), await signIn(), randomUUID()];
    const ownId = randomUUID();
    await failsWith(owner.invite(id, LIFETIME), 'not_found');
    await owner.push([header(id)]);
    await partner.push([header(ownId)]);
    expect(await owner.push([header(randomUUID())])).toMatchObject([{ status: 'refused' }]);
    const cancelled = await owner.invite(id, LIFETIME);
    expect((await owner.cancelInvite(id)).linkState).toBe('none');
    await failsWith(partner.accept(cancelled.code), 'invite_invalid');

    const { code } = await owner.invite(id, LIFETIME);
    await failsWith(owner.accept(code), 'own_invite');
    expect(await partner.accept(code)).toMatchObject({
      id,
      seat: 'partner',
      entitlement: LIFETIME,
    });
    const { couples } = await partner.pull(null, 0);
    expect(couples.find((held) => held.id === ownId).linkState).toBe('unlinked');
    await failsWith(partner.accept(code), 'already_linked');
    await failsWith((await signIn()).accept(code), 'invite_invalid');
    await failsWith(owner.invite(id, LIFETIME), 'already_linked');
    await failsWith(partner.reportEntitlement(id, LIFETIME), 'owner_only');
    expect((await owner.reportEntitlement(id, NO_ENTITLEMENT)).entitlement.active).toBe(false);
  });

  test('an unlinked journal is read-only, and each may give up their own copy', async () => {
    const { owner, partner, id } = await couple();
    await failsWith(partner.leave(id), 'invalid_request');
    expect(await partner.unlink(id)).toMatchObject({
      linkState: 'unlinked',
      entitlement: NO_ENTITLEMENT,
    });
    expect(await owner.push([change(id)])).toMatchObject([{ status: 'refused' }]);
    await failsWith(owner.invite(id, LIFETIME), 'journal_closed');
    await partner.leave(id);
    await failsWith(partner.leave(id), 'not_found');
    expect(await partner.push([header(id)])).toMatchObject([{ reason: JOURNAL_NOT_HELD }]);
    expect(await partner.pull(null, 0)).toMatchObject({ records: [], couples: [] });
    expect(await ofKind(owner, 'couple')).toHaveLength(1);
  });

  test('a photo is announced, kept for members only, and goes with its last record', async () => {
    const { owner, partner, id } = await couple();
    const photo = { journalId: id, id: randomUUID(), size: 'thumb' };
    const memory = change(id, { data: memoryData({ photoIds: [photo.id] }) });
    await owner.push([memory]);
    const insideLargerBuffer = Uint8Array.from([1, 2, ...fakeJpeg('sea'), 3]).subarray(2, -1);
    await owner.upload(photo, insideLargerBuffer);
    await owner.upload(photo, insideLargerBuffer);
    expect(await partner.download(photo)).toEqual(fakeJpeg('sea'));
    expect(await ofKind(partner, 'photo')).toMatchObject([{ data: { thumb: true, full: false } }]);
    await failsWith((await signIn()).download(photo), 'not_found');

    await owner.push([edit(memory, 1, { deletedAt: memory.updatedAt, data: null })]);
    expect(await ofKind(partner, 'photo')).toMatchObject([{ data: null }]);
    await failsWith(partner.download(photo), 'not_found');
  });

  test('the personal journal, which alone takes sealed photos, never reaches a partner', async () => {
    const { owner, partner, id } = await couple();
    const sealed = Uint8Array.from([...SEALED_SIGNATURE, 9, 9]);
    const photo = { journalId: 'personal', id: randomUUID(), size: 'full' };
    await owner.push([change('personal', { kind: 'person', data: { name: 'Kim' } })]);
    await owner.upload(photo, sealed);
    await failsWith(owner.upload({ ...photo, journalId: id }, sealed), 'not_a_photo');
    expect(await owner.download(photo)).toEqual(sealed);
    await failsWith(partner.download(photo), 'not_found');
    expect(await ofKind(partner, 'person')).toEqual([]);
  });

  test('a device can be signed out by another, and a deleted account says so', async () => {
    const { owner, partner } = await couple();
    const [tablet, spare] = [
      await signIn(owner.email, 'Tablet'),
      await signIn(owner.email, 'Spare'),
    ];
    const devices = await owner.devices();
    expect(devices.filter(({ isCurrent }) => isCurrent)).toMatchObject([{ name: 'Phone' }]);
    await owner.signOut(devices.find(({ name }) => name === 'Tablet').id);
    await failsWith(tablet.pull(null, 0), 'signed_out');
    await owner.deleteAccount();
    await failsWith(spare.push([]), 'account_deleted');
    expect((await partner.pull(null, 0)).couples).toMatchObject([
      { linkState: 'unlinked', ownerId: null },
    ]);
  });

  test('after a restore a pull starts again, and no version is given twice', async () => {
    const { owner, id } = await couple();
    const restore = await server.backUp();
    const { cursor } = await owner.pull(null, 0);
    const [lost] = await owner.push([change(id)]);
    await restore();
    expect(await owner.pull(cursor, 0)).toMatchObject({
      restarted: true,
      records: [{ kind: 'couple' }],
    });
    expect((await owner.push([change(id)]))[0].version).toBeGreaterThan(lost.version);
  });
});
