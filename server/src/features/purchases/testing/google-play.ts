import { jwtVerify } from 'jose';
import { type Form, rsaKeys, standIn } from '../../../testing/stand-in';

const PACKAGE = 'com.example.prep';
const ACCOUNT = 'verifier@example.com';
const TOKENS = `/androidpublisher/v3/applications/${PACKAGE}/purchases/products/premium_3m/tokens/:token`;

/** Google's token endpoint, and purchases.products' get and consume. */
export async function googlePlayStandIn() {
  const keys = rsaKeys();
  const sold = new Map<string, { purchaseState: number; consumptionState: number }>();
  const consuming = { works: true };
  const service = await standIn((http) => {
    http.post<{ Body: Form }>('/token', async ({ body, host }, reply) => {
      const { payload } = await jwtVerify(body.assertion ?? '', keys.publicKey, {
        issuer: ACCOUNT,
        audience: `http://${host}/token`,
        currentDate: new Date(0),
      });
      const asked = `${body.grant_type} ${payload.scope}`;
      if (!/:jwt-bearer .*\/auth\/androidpublisher$/.test(asked)) return reply.code(400).send();
      return { access_token: 'access', expires_in: 3600, token_type: 'Bearer' };
    });
    http.all<{ Params: { token: string } }>(TOKENS, async ({ method, params, headers }, reply) => {
      if (headers.authorization !== 'Bearer access') return reply.code(401).send();
      const [token = '', action] = params.token.split(':');
      const sale = sold.get(token);
      if (!sale) return reply.code(400).send({ error: { code: 400, message: 'Invalid Value' } });
      if (method === 'GET') return sale;
      if (action !== 'consume' || !consuming.works) return reply.code(500).send();
      sale.consumptionState = 1;
      return reply.code(204).send();
    });
  });
  const key = { client_email: ACCOUNT, private_key: keys.pem, token_uri: `${service.url}/token` };
  return {
    service,
    sold,
    consuming,
    environment: {
      GOOGLE_PLAY_URL: service.url,
      GOOGLE_PLAY_PACKAGE: PACKAGE,
      GOOGLE_PLAY_KEY_FILE: service.save('account.json', JSON.stringify(key)),
    },
    sell(buyerId: string, changes: object = {}) {
      const transactionId = `token${sold.size}.AO-J1_x`;
      const sale = { purchaseState: 0, consumptionState: 0, obfuscatedExternalAccountId: buyerId };
      sold.set(transactionId, { ...sale, ...changes });
      return { productId: 'premium_3m', transactionId, platform: 'android' } as const;
    },
  };
}
