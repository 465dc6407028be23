import * as z from 'zod';
import { Refusal } from './refusal';

const position = z.object({
  /** Every version up to this one has been sent. */
  after: z.int().nonnegative(),
  /** The version of the journal's header, while it has been sent ahead of its turn. */
  early: z.int().optional(),
});

const cursor = z.object({
  run: z.string().regex(/^\w+$/),
  /** A digest of the `couples` that were sent with it. */
  couples: z.string(),
  /** By journal key. */
  at: z.record(z.string(), position),
});

export type Position = z.output<typeof position>;
export type Cursor = z.output<typeof cursor>;

export function writeCursor(value: Cursor): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export function readCursor(text: string): Cursor {
  try {
    return cursor.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid_request', { message: 'since: Not a cursor from an earlier pull' });
  }
}
