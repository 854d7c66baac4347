import { randomInt } from 'node:crypto';
import type { Session } from '@mba/domain/api/account';
import { HOUR, MINUTE } from '@mba/domain/india-time';
import { LIMITS } from '@mba/domain/limits';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { refund, resetAllowance, spend } from '../../core/rate-limit';
import { Refusal } from '../../core/refusal';
import { hashSecret } from '../../core/sessions';
import { signInCodes } from '../../db/schema/account';
import { signInAs } from './users';

const allowanceKey = (email: string) => `codes:${hashSecret(email)}`;

export async function sendSignInCode(core: Core, email: string): Promise<void> {
  const key = allowanceKey(email);
  const refusal = `An address can get ${LIMITS.codesPerHour} codes an hour. Use the last one, or try again later.`;
  await spend(core.db, { key, most: LIMITS.codesPerHour, withinMs: HOUR, refusal }, core.now());
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await core.sendCode(email, code);
  } catch (error) {
    core.log.error({ reason: (error as Error).message }, 'could not send a sign-in code');
    await refund(core.db, key);
    throw new Refusal(
      'unavailable',
      'We could not send the e-mail. Check the address, or try again in a moment.',
    );
  }
  // Stored only once sent: a failed send must not hand out fresh tries, or spoil a code that did arrive.
  const fresh = {
    codeHash: hashSecret(email + code),
    tries: 0,
    expiresAt: core.now() + LIMITS.codeMinutes * MINUTE,
  };
  await core.db
    .insert(signInCodes)
    .values({ email, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.email, set: fresh });
}

export async function signInWithCode(core: Core, email: string, code: string): Promise<Session> {
  const refusal = await core.transaction(async (tx) => {
    const forAddress = eq(signInCodes.email, email);
    const [sent] = await tx
      .update(signInCodes)
      .set({ tries: sql`${signInCodes.tries} + 1` })
      .where(and(forAddress, gt(signInCodes.expiresAt, core.now()), lt(signInCodes.tries, LIMITS.codeTries)))
      .returning();
    if (!sent) return 'That code has expired or been used up. Ask for a new one.';
    if (sent.codeHash !== hashSecret(email + code)) {
      return sent.tries < LIMITS.codeTries
        ? 'That code is not right. Check the latest e-mail and try again.'
        : `That code is not right, and its ${LIMITS.codeTries} tries are used. Ask for a new one.`;
    }
    await tx.delete(signInCodes).where(forAddress);
    await resetAllowance(tx, allowanceKey(email));
    return null;
  });
  if (refusal) throw new Refusal('invalid', refusal);
  return signInAs(core, email);
}

export async function forgetExpiredCodes(core: Core): Promise<void> {
  await core.db.delete(signInCodes).where(lt(signInCodes.expiresAt, core.now()));
}
