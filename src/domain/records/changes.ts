import { dequal } from 'dequal/lite';

/** The fields of `after` that differ from `before`. */
export function changedFields<T extends object>(before: object, after: T): Partial<T> {
  const changed = Object.entries(after).filter(
    ([key, value]) => !dequal(value, before[key as keyof object]),
  );
  return Object.fromEntries(changed) as Partial<T>;
}

/** Whether `changes`, made while looking at `base`, would overwrite a field changed since. */
export function overwritesUnseen(current: object, base: object, changes: object): boolean {
  const unseen = changedFields(base, current);
  return Object.keys(changedFields(current, changes)).some((key) => key in unseen);
}
