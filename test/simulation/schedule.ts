// One seeded life of three phones and two users, on the app's real store and sync engine.
import { DAY_MS, MINUTE_MS } from '@/domain/days';
import { Problem } from '@/domain/problem';
import { launchPhone, link } from '../backend/phones';
import { createFaultyNetwork } from './network';
import { createReplyMonitor } from './replyMonitor';
import { createUserActions } from './users';
import { newWitness } from './witness';

const STEPS = 80;
const CLOCK_ERRORS_MS = [0, 0, 20_000, -60 * MINUTE_MS, 60 * MINUTE_MS, -2 * DAY_MS, 1000 * DAY_MS];
const ODDS = {
  write: 24,
  addPhoto: 7,
  answer: 7,
  remove: 5,
  bringBack: 3,
  removeForGood: 2,
  release: 22,
  wait: 8,
  goOffline: 5,
  goOnline: 9,
  kill: 5,
  setClock: 3,
};

/** A refusal or a failed save is told to the user. Any other error is a bug. */
function ifTold(error) {
  if (!(error instanceof Problem) && error.message !== 'Killed') throw error;
}

async function setUp([first, second, partner]) {
  await first.signIn();
  const journalId = await first.startJournal();
  await partner.signIn();
  await link(first, partner);
  await second.signIn(first.status().email);
  return journalId;
}

/** `time` says how this backend is given a moment, some seconds, and long enough for a check to pass. */
export async function runSchedule(random, server, time) {
  const phones = [];
  for (const [name, seat] of [
    ['A1', 'owner'],
    ['A2', 'owner'],
    ['B', 'partner'],
  ]) {
    const phone = await launchPhone(server, { crypto: { uuid: random.nextUuid } });
    phones.push(Object.assign(phone, { name, seat, writesLeft: Infinity }));
  }
  const journalId = await setUp(phones);
  const network = createFaultyNetwork(random);
  const witness = newWitness(phones);
  const replyMonitor = createReplyMonitor(journalId);

  async function relaunch(phone) {
    phone.app.close();
    await new Promise(setImmediate);
    phone.writesLeft = Infinity;
    const { records, account } = await phone.launch();
    records.subscribe((written) => written.forEach((record) => witness.noteWrite(phone, record)));
    account.start();
    if (random.nextInt(2) === 0) phone.sync().catch(ifTold);
  }

  for (const phone of phones) {
    phone.faults.beforeWrite = () => {
      if (--phone.writesLeft >= 0) return;
      phone.app.close();
      throw new Error('Killed');
    };
    phone.link.intercept('*', (send, args, name) =>
      network.carry(() => replyMonitor.monitorCall(phone, name, args, send), name !== 'pull'),
    );
    await relaunch(phone);
  }

  const actions = {
    ...createUserActions({ random, witness, journalId }),
    release: network.releaseOne,
    wait: () => time.pass(random.nextInt(5000)),
    goOffline: (phone) => phone.setOnline(false),
    goOnline: (phone) => phone.setOnline(true),
    kill: (phone) => (phone.writesLeft = Math.min(phone.writesLeft, random.nextInt(5))),
    setClock: (phone) => (phone.clockErrorMs = random.pickItem(CLOCK_ERRORS_MS)),
  };
  const disruption = random.pickItem(['unlink', time.allowsRestore ? 'restore' : 'none', 'none']);
  const disruptionStep = STEPS / 2 + random.nextInt(STEPS / 2);
  const backupStep = random.nextInt(disruptionStep);
  let restore;

  try {
    for (let step = 0; step < STEPS; step++) {
      const phone = random.pickItem(phones);
      if (phone.writesLeft < 0) await relaunch(phone);
      if (disruption === 'unlink' && step === disruptionStep)
        phone.app.account.unlink().catch(ifTold);
      if (disruption === 'restore' && step === backupStep) restore = await server.backUp();
      if (restore && step === disruptionStep) {
        await new Promise(setImmediate);
        network.loseHeldReplies();
        await witness.noteRestore();
        replyMonitor.resetHistory();
        await restore();
      }
      await Promise.resolve(actions[random.pickWeightedKey(ODDS)](phone)).catch(ifTold);
      await time.moment();
    }
    for (const phone of phones) {
      if (phone.writesLeft < 0) await relaunch(phone);
      phone.writesLeft = Infinity;
      phone.setOnline(true);
    }
    await network.heal();
    await time.settle(phones, witness.check);
    await replyMonitor.assertInvariants(phones[0]);
  } finally {
    phones.forEach(({ app }) => app.close());
  }
}
