import { z } from 'zod';
import { type Core, perServer } from '../../core/core';
import { appleKeyFile, readServiceSettings, serviceAddress } from '../../core/outside-service';
import { Refusal } from '../../core/refusal';

/** Apple's name in tokens. It is compared, never called. */
export const APPLE_ISSUER = 'https://appleid.apple.com';

export const appleSettings = perServer((core) =>
  readServiceSettings(core.settings.environment, 'Sign in with Apple', {
    APPLE_SIGN_IN_URL: serviceAddress,
    APPLE_SIGN_IN_BUNDLE_ID: z.string(),
    APPLE_SIGN_IN_TEAM_ID: z.string(),
    APPLE_SIGN_IN_KEY_ID: z.string(),
    APPLE_SIGN_IN_KEY_FILE: appleKeyFile,
  }),
);

export function requireApple(core: Core) {
  const settings = appleSettings(core);
  if (settings) return settings;
  throw new Refusal('invalid', 'Sign in with Apple is not set up on this server. Use your e-mail address.');
}

export const notConfirmed = () =>
  new Refusal('signedOut', 'Apple did not confirm this sign-in. Please try again.');
