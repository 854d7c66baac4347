import { MINUTE } from '@mba/domain/india-time';
import { eq } from 'drizzle-orm';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import type { Core } from '../../core/core';
import { postForm } from '../../core/outside-service';
import type { Db } from '../../db/database';
import { appleIdentities } from '../../db/schema/apple';
import { APPLE_ISSUER, requireApple } from './settings';

const grant = z.object({ refresh_token: z.string(), id_token: z.string() });

async function askApple(core: Core, path: string, fields: Record<string, string>): Promise<Response> {
  const settings = requireApple(core);
  const client_id = settings.APPLE_SIGN_IN_BUNDLE_ID;
  const client_secret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_SIGN_IN_KEY_ID })
    .setIssuer(settings.APPLE_SIGN_IN_TEAM_ID)
    .setSubject(client_id)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt(new Date(core.now()))
    .setExpirationTime(new Date(core.now() + 5 * MINUTE))
    .sign(settings.APPLE_SIGN_IN_KEY_FILE);
  return postForm(settings.APPLE_SIGN_IN_URL + path, { client_id, client_secret, ...fields });
}

/** Null on failure, which does not stop a sign-in that the identity token has already proved. */
export async function refreshTokenFor(core: Core, subject: string, code: string): Promise<string | null> {
  try {
    const reply = await askApple(core, '/auth/token', { grant_type: 'authorization_code', code });
    const { refresh_token, id_token } = grant.parse(await reply.json());
    return decodeJwt(id_token).sub === subject ? refresh_token : null;
  } catch (error) {
    core.log.warn({ reason: (error as Error).message }, "could not exchange Apple's authorization code");
    return null;
  }
}

/** Read these before the user's rows go, and revoke them after the commit. */
export async function appleGrantsOf(tx: Db, userId: string): Promise<string[]> {
  const identities = await tx.select().from(appleIdentities).where(eq(appleIdentities.userId, userId));
  return identities.flatMap(({ refreshToken }) => refreshToken ?? []);
}

/** Never rejects: an account is deleted whether or not Apple can be told. */
export async function revokeAtApple(core: Core, token: string): Promise<void> {
  await askApple(core, '/auth/revoke', { token, token_type_hint: 'refresh_token' }).catch((error: Error) =>
    core.log.warn({ reason: error.message }, 'could not revoke a sign-in at Apple'),
  );
}
