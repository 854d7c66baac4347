import { getAppleNonce, signInByApple } from '@mba/domain/api/apple';
import { HOUR } from '@mba/domain/india-time';
import { type Feature, route } from '../../core/feature';
import { forgetSpentNonces, issueNonce } from './nonces';
import { appleSettings } from './settings';
import { signInWithApple } from './sign-in';

export const apple: Feature = {
  routes: [
    route(getAppleNonce, async (core) => ({ nonce: await issueNonce(core) })),
    route(signInByApple, (core, { body }) => signInWithApple(core, body)),
  ],
  jobs: [{ name: 'forget spent nonces', everyMs: HOUR, run: forgetSpentNonces }],
  prepare: async (core) => appleSettings(core),
};
