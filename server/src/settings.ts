import * as z from 'zod';

/** A setting that keeps the server from starting. Its message opens with the setting's name. */
export class SettingProblem extends Error {}

const count = (usual: number) =>
  z.coerce.number('must be a whole number above 0').int().positive().default(usual);

const address = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('must look like postgres://user:password@host/database')
    .regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must look like smtps://user:password@host:465',
  }),
  MAIL_FROM: z
    .string('must look like Fondays <hello@example.com>')
    .regex(/^([^<>]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/),
  MEDIA_DIR: z.string('must name the folder for photos'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must look like https://sync.example.com' })
    .overwrite((url) => url.replace(/\/+$/, '')),
  PORT: z.coerce.number('must be a number from 1 to 65535').int().min(1).max(65535),
  HOST: z.string().default('127.0.0.1'),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .refine(
      (list) => list.every((entry) => address.safeParse(entry).success),
      'must list addresses or ranges, like 127.0.0.1,10.0.0.0/8',
    )
    .optional(),
  LOG_LEVEL: z
    .enum(['error', 'warn', 'info', 'debug'], 'must be error, warn, info or debug')
    .default('info'),
  DATABASE_CONNECTIONS: count(10),
  PHOTO_MB_PER_ACCOUNT: count(50_000),
  TEXT_MB_PER_JOURNAL: count(500),
  REQUESTS_PER_MINUTE: count(30_000),
  CODES_PER_EMAIL_PER_HOUR: count(10),
  SIGN_INS_PER_IP_PER_HOUR: count(1000),
  INVITE_TRIES_PER_HOUR: count(20),
});

export type Settings = z.output<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const parsed = settingsSchema.safeParse(given);
  if (parsed.success) return parsed.data;
  // Values stay out of the message, since some hold passwords.
  const lines = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return given[name] ? `${name} ${message}` : `${name} is not set: it ${message}`;
  });
  throw new SettingProblem(lines.join('\n'));
}

/** For `catch`: puts a failure at start down to the setting behind it. */
export function blame(name: string): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    throw new SettingProblem(`${name} can't be used: ${error.message || error.code}`);
  };
}
