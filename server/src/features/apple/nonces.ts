import { hash, randomUUID } from 'node:crypto';
import { APPLE_LIMITS } from '@mba/domain/api/apple';
import { MINUTE } from '@mba/domain/india-time';
import { lt } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import type { Core } from '../../core/core';
import { spentAppleNonces } from '../../db/schema/apple';
import { notConfirmed, requireApple } from './settings';

const LIFE_MS = APPLE_LIMITS.nonceMinutes * MINUTE;

// Nonces are signed, not stored, so that asking for them, which needs no account, fills no table.
const secretOf = (core: Core) =>
  hash(
    'sha256',
    requireApple(core).APPLE_SIGN_IN_KEY_FILE.export({ type: 'pkcs8', format: 'der' }),
    'buffer',
  );

export const issueNonce = (core: Core): Promise<string> =>
  new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setJti(randomUUID())
    .setExpirationTime(new Date(core.now() + LIFE_MS))
    .sign(secretOf(core));

export async function spendNonce(core: Core, nonce: string): Promise<void> {
  const now = core.now();
  const { payload } = await jwtVerify<{ jti: string }>(nonce, secretOf(core), {
    algorithms: ['HS256'],
    currentDate: new Date(now),
  }).catch(() => Promise.reject(notConfirmed()));
  const spent = await core.db
    .insert(spentAppleNonces)
    .values({ id: payload.jti, expiresAt: now + LIFE_MS })
    .onConflictDoNothing()
    .returning();
  if (spent.length === 0) throw notConfirmed();
}

export async function forgetSpentNonces(core: Core): Promise<void> {
  await core.db.delete(spentAppleNonces).where(lt(spentAppleNonces.expiresAt, core.now()));
}
