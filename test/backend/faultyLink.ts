import { unreachable } from '@/services/backend/backend';

const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** One device's link to a backend, which fails or delays on command. */
export function faultyLink(backend) {
  const faults = new Map();
  const through = (calls) =>
    Object.fromEntries(
      Object.keys(calls).map((name) => [
        name,
        async (...args) => {
          link.calls.push({ name, args });
          const send = () => calls[name](...args);
          const fault = faults.get(name) ?? faults.get('*');
          return fault ? fault(send, args, name) : send();
        },
      ]),
    );

  const link = {
    backend: { ...through(backend), session: (token) => through(backend.session(token)) },
    calls: [],
    /** The arguments of each call of this name so far. */
    sent: (name) => link.calls.filter((call) => call.name === name).map(({ args }) => args),
    /** Puts `fault(send, args, name)` in the way of the calls of one name, or of `*`. */
    intercept(name, fault, times = Infinity) {
      faults.set(name, (...call) => {
        if (--times === 0) faults.delete(name);
        return fault(...call);
      });
    },
    fail: (name, error = unreachable(), times) =>
      link.intercept(name, () => Promise.reject(error), times),
    loseReply: (name, times) =>
      link.intercept(name, (send) => send().then(() => Promise.reject(unreachable())), times),
    delay: (name, ms, times) => link.intercept(name, (send) => sleep(ms).then(send), times),
    stall: (name) => link.intercept(name, () => new Promise(() => {})),
    heal: () => faults.clear(),
  };
  return link;
}
