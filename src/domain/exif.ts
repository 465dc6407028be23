import type { Day } from './days';
import * as field from './records/fields';

/** The day of an EXIF timestamp, `YYYY:MM:DD HH:MM:SS`. It is wall-clock time, so no zone applies. */
export function parseExifDay(timestamp: unknown): Day | undefined {
  if (typeof timestamp !== 'string') return undefined;
  return field.day.safeParse(timestamp.slice(0, 10).replaceAll(':', '-')).data;
}
