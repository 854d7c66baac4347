import { emailAddress } from '@mba/domain/api/account';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { type Core, perServer } from '../../core/core';
import { Refusal } from '../../core/refusal';
import { spendNonce } from './nonces';
import { APPLE_ISSUER, notConfirmed, requireApple } from './settings';

export interface Identity {
  subject: string;
  /** Null unless Apple vouches for it. */
  email: string | null;
}

const claims = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: emailAddress.nullable().catch(null),
  // Apple sends a boolean or a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
});

const appleKeys = perServer((core): JWTVerifyGetKey => {
  const keys = createRemoteJWKSet(new URL(`${requireApple(core).APPLE_SIGN_IN_URL}/auth/keys`));
  return (header, token) =>
    keys(header, token).catch((error: Error) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys)
        throw error;
      core.log.error({ reason: error.message }, "could not read Apple's keys");
      throw new Refusal('unavailable', 'We could not reach Apple. Try again, or use your e-mail address.');
    });
});

/** Checks the signature, issuer, audience and expiry, and uses up the nonce. */
export async function proveIdentity(core: Core, identityToken: string): Promise<Identity> {
  const { sub, nonce, email, email_verified } = await jwtVerify(identityToken, appleKeys(core), {
    algorithms: ['RS256'],
    issuer: APPLE_ISSUER,
    audience: requireApple(core).APPLE_SIGN_IN_BUNDLE_ID,
    requiredClaims: ['exp'],
    currentDate: new Date(core.now()),
  })
    .then(({ payload }) => claims.parse(payload))
    .catch((error: unknown) => Promise.reject(error instanceof Refusal ? error : notConfirmed()));
  await spendNonce(core, nonce);
  return { subject: sub, email: email_verified ? email : null };
}
