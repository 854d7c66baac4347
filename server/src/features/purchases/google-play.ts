import { createPrivateKey } from 'node:crypto';
import { MINUTE, SECOND } from '@mba/domain/india-time';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Core } from '../../core/core';
import {
  callService,
  fileSetting,
  postForm,
  readServiceSettings,
  serviceAddress,
} from '../../core/outside-service';
import { Refusal } from '../../core/refusal';
import { cancelledSale, type Claim, type Store, unknownSale } from './store';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const PURCHASED = 0;
const PENDING = 2;
const CONSUMED = 1;
const NO_SUCH_TOKEN = [400, 404, 410];

const serviceAccount = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: serviceAddress,
});
const accessToken = z.object({ access_token: z.string(), expires_in: z.number() });
const productPurchase = z.object({
  purchaseState: z.int(),
  consumptionState: z.int().optional(),
  productId: z.string().optional(),
  obfuscatedExternalAccountId: z.string().optional(),
});

function authoriser(core: Core, account: z.infer<typeof serviceAccount>) {
  let held = { token: '', until: 0 };
  return async () => {
    const now = core.now();
    if (held.until <= now) {
      const assertion = await new SignJWT({ scope: SCOPE })
        .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
        .setIssuer(account.client_email)
        .setAudience(account.token_uri)
        .setIssuedAt(new Date(now))
        .setExpirationTime(new Date(now + 10 * MINUTE))
        .sign(account.private_key);
      const grant_type = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
      const reply = await postForm(account.token_uri, { grant_type, assertion });
      const { access_token, expires_in } = accessToken.parse(await reply.json());
      held = { token: access_token, until: now + expires_in * SECOND - MINUTE };
    }
    return { authorization: `Bearer ${held.token}` };
  };
}

export function googlePlay(core: Core): Store | null {
  const settings = readServiceSettings(core.settings.environment, 'Google Play', {
    GOOGLE_PLAY_URL: serviceAddress,
    GOOGLE_PLAY_PACKAGE: z.string(),
    GOOGLE_PLAY_KEY_FILE: fileSetting("a service account's JSON key", (content) =>
      serviceAccount.parse(JSON.parse(content.toString())),
    ),
  });
  if (!settings) return null;
  const authorise = authoriser(core, settings.GOOGLE_PLAY_KEY_FILE);
  const products = `${settings.GOOGLE_PLAY_URL}/androidpublisher/v3/applications/${settings.GOOGLE_PLAY_PACKAGE}/purchases/products`;
  const urlOf = ({ productId, transactionId }: Claim) => `${products}/${productId}/tokens/${transactionId}`;

  async function read(claim: Claim) {
    // The token becomes one segment of a path, and must not be able to name another.
    if (!/^[\w-][\w.-]*$/.test(claim.transactionId)) throw unknownSale();
    const response = await callService(urlOf(claim), { headers: await authorise() });
    if (NO_SUCH_TOKEN.includes(response.status)) throw unknownSale();
    if (!response.ok) throw new Error(`Google Play answered ${response.status}`);
    return productPurchase.parse(await response.json());
  }

  return {
    async lookUp(claim) {
      const { purchaseState, productId = claim.productId, obfuscatedExternalAccountId } = await read(claim);
      if (purchaseState === PENDING)
        throw new Refusal('unavailable', 'Google Play is still waiting for this payment.');
      if (purchaseState !== PURCHASED) throw cancelledSale();
      return { productId, buyerId: obfuscatedExternalAccountId };
    },
    // Consuming lets the pass be bought again, and stops Google refunding it after three days.
    async settle(claim) {
      const response = await callService(`${urlOf(claim)}:consume`, {
        method: 'POST',
        headers: await authorise(),
      });
      if (!response.ok && (await read(claim)).consumptionState !== CONSUMED)
        throw new Error(`Google Play answered ${response.status}`);
    },
  };
}
