import { z } from 'zod';
import { session } from './account';
import { endpoint } from './endpoint';

export const APPLE_LIMITS = { nonceMinutes: 10, identityToken: 8_000, authorizationCode: 1_000 } as const;

export const getAppleNonce = endpoint({
  method: 'POST',
  path: '/auth/apple/nonce',
  summary: 'A single-use nonce to give to Apple when signing in',
  public: true,
  reply: z.object({ nonce: z.string() }),
});

export const signInByApple = endpoint({
  method: 'POST',
  path: '/auth/apple',
  summary: "Sign in with Apple's identity token",
  public: true,
  body: z.object({
    identityToken: z.string().max(APPLE_LIMITS.identityToken),
    /** Lets the server revoke the sign-in at Apple when the account is deleted. */
    authorizationCode: z.string().max(APPLE_LIMITS.authorizationCode).nullish(),
  }),
  reply: session,
});
