export interface KeyStanding {
  /** This phone holds a key of the account's, so what it seals may sync. */
  isCodeSaved: boolean;
  /** A code from another device would open photos here, or let this phone's photos sync. */
  wantsCode: boolean;
  /** How many photos are under a key that isn't here, and that no code can bring. */
  stranded: number;
}

/** From key ids: those on this phone, those that have a recovery code, and each vault photo's. */
export function keyStanding(held: string[], recoverable: string[], used: string[]): KeyStanding {
  const missing = used.filter((id) => !held.includes(id));
  const stranded = missing.filter((id) => !recoverable.includes(id)).length;
  const isCodeSaved = recoverable.some((id) => held.includes(id));
  const wantsCode = missing.length > stranded || (recoverable.length > 0 && !isCodeSaved);
  return { isCodeSaved, wantsCode, stranded };
}
