// The public API's shapes. The server checks requests with them and the app checks replies.
import * as z from 'zod';
import { PRODUCT_IDS } from '../entitlement';
import { LINK_STATES, PERSONAL, SEATS } from '../journals';
import { PHOTO_SIZES } from '../photos';
import * as field from '../records/fields';

export const LIMITS = {
  changesPerPush: 1000,
  recordsPerPull: 1000,
  pushBytes: 8 * 1024 * 1024,
  /** A record's data as JSON, in UTF-16 code units. */
  recordLength: 20_000,
  recordDepth: 8,
  photoBytes: 10 * 1024 * 1024,
  waitSeconds: 25,
  journalsPerAccount: 50,
};

export const SIGN_IN_CODE_LENGTH = 6;
export const INVITE_CODE_LENGTH = 10;
/** Leaves out the characters that people mix up: 0, O, 1, I and L. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Codes get pasted with spaces and dashes, and typed in lower case. */
export function tidyCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\s\u200b-\u2015\u2212-]/g, '')
    .toUpperCase();
}

const code = (pattern: string, message: string) =>
  z
    .string()
    .overwrite(tidyCode)
    .regex(new RegExp(`^${pattern}$`), message);

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { error: 'That address is too long', abort: true })
  .regex(z.regexes.email, 'Enter an email address like sam@example.com');
export const signInCode = code(
  `\\d{${SIGN_IN_CODE_LENGTH}}`,
  `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email`,
);
export const inviteCode = code(
  `[A-Z0-9]{${INVITE_CODE_LENGTH}}`,
  `An invite code has ${INVITE_CODE_LENGTH} letters and digits`,
);

const journalId = z.union([z.literal(PERSONAL), field.uuid]);
const data = z.looseObject({}).nullable() as z.ZodType<object | null, object | null>;

export const entitlement = z.object({
  active: z.boolean(),
  product: z
    .enum([...PRODUCT_IDS, 'shared'])
    .nullable()
    .default(null),
  expiresAt: field.instant.nullable().default(null),
});

export const change = z.object({
  changeId: field.recordId,
  journalId,
  kind: z.string().max(40),
  id: field.recordId,
  updatedAt: field.instant,
  deletedAt: field.instant.nullable().default(null),
  baseVersion: z.int().nonnegative().nullable().default(null),
  data,
});

const syncedRecord = z.object({
  changeId: z.string(),
  journalId: z.string(),
  kind: z.string(),
  id: z.string(),
  updatedAt: z.string(),
  deletedAt: z.string().nullable(),
  version: z.number(),
  data,
});

const changeResult = z.object({
  changeId: z.string(),
  status: z.enum(['applied', 'superseded', 'refused']),
  reason: z.string().optional().describe('Why it was refused, in words for the user.'),
  version: z.number().optional().describe('Its version, while it is the one that stands.'),
  updatedAt: z.string().optional().describe('Its new stamp, if it was stamped in the future.'),
  current: syncedRecord.optional().describe('The record that stands in its place.'),
});

export const couple = z.object({
  id: z.string(),
  seat: z.enum(SEATS).describe("The caller's seat."),
  ownerId: z.string().nullable(),
  partnerId: z.string().nullable(),
  linkState: z.enum(LINK_STATES),
  entitlement: entitlement.describe("The owner's."),
  unlinkedAt: z.string().nullable(),
});

export const codeRequest = z.object({ email });
export const tokenRequest = z.object({
  email,
  code: signInCode,
  deviceName: field.requiredText(field.MAX_TITLE),
});
export const tokenReply = z.object({ token: z.string(), userId: z.string() });

export const device = z.object({
  id: z.string(),
  name: z.string(),
  signedInAt: z.string(),
  lastSeenAt: z.string(),
  isCurrent: z.boolean(),
});
export const devicesReply = z.object({ devices: z.array(device) });

export const pushReply = z.object({ results: z.array(changeResult) });
export const pullQuery = z.object({
  since: z.string().max(8000).optional(),
  wait: z.coerce.number().min(0).max(LIMITS.waitSeconds).default(0),
});
export const pullReply = z.object({
  records: z.array(syncedRecord),
  couples: z.array(couple).describe('Every couple journal that the caller holds.'),
  cursor: z.string(),
  hasMore: z.boolean(),
  serverTime: z.string(),
  restarted: z
    .boolean()
    .default(false)
    .describe('The database was restored since `since`, so this page starts from the beginning.'),
});

export const coupleRequest = z.object({ coupleId: field.uuid });
export const entitlementReport = coupleRequest.extend({ entitlement });
export const inviteReply = z.object({ code: z.string(), expiresAt: z.string(), url: z.string() });
export const acceptRequest = z.object({ code: inviteCode });

export const mediaRef = z.object({ id: field.uuid, size: z.enum(PHOTO_SIZES).default('full') });
export const uploadQuery = mediaRef.extend({ journalId });

export const errorReply = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

export type Change = z.output<typeof change>;
export type ChangeResult = z.output<typeof changeResult>;
export type Couple = z.output<typeof couple>;
export type Device = z.output<typeof device>;
export type Invite = z.output<typeof inviteReply>;
export type MediaRef = z.output<typeof mediaRef>;
export type PullReply = z.output<typeof pullReply>;
export type TokenReply = z.output<typeof tokenReply>;
export type TokenRequest = z.output<typeof tokenRequest>;
export type UploadQuery = z.output<typeof uploadQuery>;
