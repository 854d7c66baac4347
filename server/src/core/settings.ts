import { resolve } from 'node:path';
import { emailAddress } from '@mba/domain/api/account';
import { z } from 'zod';
import { StartError } from '../db/database';

export type Environment = Record<string, string | undefined>;

/** Reads settings by a schema whose keys are their names. An empty value counts as not set. */
export function readEnvironment<Shape extends z.ZodRawShape>(environment: Environment, shape: Shape) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = z.object(shape).safeParse(given);
  if (result.success) return result.data;
  throw new StartError(
    result.error.issues
      .map(({ path, message }) => `The setting ${String(path[0])} is wrong: ${message}`)
      .join(' '),
  );
}

const A_PORT = 'give a number from 0 to 65535.';

export function readSettings(environment: Environment, local: boolean) {
  const given = readEnvironment(environment, {
    PORT: z.coerce.number(A_PORT).int(A_PORT).min(0, A_PORT).max(65535, A_PORT).default(3000),
    HOST: z.string().default(local ? '127.0.0.1' : '0.0.0.0'),
    DATA_DIR: z.string().default('.data'),
    DATABASE_URL: z.string().optional(),
    SMTP_URL: z
      .string()
      .regex(/^smtps?:\/\//, 'it starts with smtp:// or smtps://.')
      .optional(),
    MAIL_FROM: z.string().optional(),
    CONTACT_EMAIL: emailAddress.optional(),
    ADMIN_EMAILS: z
      .string()
      .transform((list) => list.split(',').filter((address) => address.trim()))
      .pipe(z.array(emailAddress))
      .default(local ? ['admin@example.com'] : []),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default(local ? 'warn' : 'info'),
  });
  const contactEmail = given.CONTACT_EMAIL ?? given.ADMIN_EMAILS[0] ?? null;
  return {
    local,
    port: given.PORT,
    host: given.HOST,
    dataDir: resolve(given.DATA_DIR),
    databaseUrl: given.DATABASE_URL,
    smtpUrl: given.SMTP_URL,
    mailFrom: given.MAIL_FROM ?? `MBA Prep <${contactEmail ?? 'no-reply@localhost'}>`,
    contactEmail,
    adminEmails: given.ADMIN_EMAILS,
    logLevel: given.LOG_LEVEL,
    /** For features that read settings of their own. */
    environment,
  };
}
export type Settings = ReturnType<typeof readSettings>;

/** Without mail nobody could sign in, so a real server refuses to start. */
export function requireServingSettings({ local, smtpUrl, adminEmails }: Settings): void {
  if (local || smtpUrl) return;
  const admins = adminEmails.length === 0 ? ' and ADMIN_EMAILS (who may use the console)' : '';
  throw new StartError(
    `Set SMTP_URL (to send sign-in codes)${admins}, or try the product with "serve --local".`,
  );
}
