import { apiProblem, unreachable } from '@/services/backend/backend';

const ODDS = {
  arrives: 60,
  slowRequest: 8,
  slowReply: 12,
  lostRequest: 3,
  lostReply: 7,
  arrivesAfterTimeout: 4,
  arrivesTwice: 4,
  rejected: 2,
};

/** A network on which each request meets a random fate. What it holds up waits for `releaseOne`. */
export function createFaultyNetwork(random) {
  const held = [];
  const strays = [];
  let isHealed = false;
  let outages = 0;
  const hold = () => new Promise((release) => (isHealed ? release() : held.push(release)));
  const sendLater = (send) =>
    void strays.push(
      hold()
        .then(send)
        .catch(() => {}),
    );
  const timeOut = () => Promise.reject(unreachable());

  const fates = {
    arrives: (send) => send(),
    slowRequest: (send) => hold().then(send),
    async slowReply(send) {
      const reply = await send();
      const before = outages;
      await hold();
      return outages === before ? reply : timeOut();
    },
    lostRequest: timeOut,
    lostReply: (send) => send().then(timeOut),
    arrivesAfterTimeout: (send) => (sendLater(send), timeOut()),
    arrivesTwice: (send) => (sendLater(send), send()),
    rejected: () =>
      Promise.reject(apiProblem(random.pickItem(['too_many_requests', 'unavailable']))),
  };

  return {
    carry(send, isWrite) {
      const odds = isWrite ? ODDS : { ...ODDS, arrivesAfterTimeout: 0, arrivesTwice: 0 };
      return fates[isHealed ? 'arrives' : random.pickWeightedKey(odds)](send);
    },
    releaseOne: () => held.splice(random.nextInt(held.length), 1)[0]?.(),
    loseHeldReplies: () => outages++,
    async heal() {
      isHealed = true;
      held.splice(0).forEach((release) => release());
      await Promise.all(strays);
    },
  };
}
