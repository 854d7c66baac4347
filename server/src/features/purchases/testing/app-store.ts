import { execFileSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { ellipticKeys, standIn } from '../../../testing/stand-in';

const BUNDLE_ID = 'com.example.prep';
type Service = Awaited<ReturnType<typeof standIn>>;

/** A root, an intermediate and a leaf, with the extensions that Apple's library looks for. */
function certificateChain(service: Service, name: string) {
  const issue = (role: string, extensions: string[], issuer?: { keyFile: string; file: string }) => {
    const keys = ellipticKeys();
    const keyFile = service.save(`${name}-${role}.key`, keys.pem);
    const pem = execFileSync('openssl', [
      ...['req', '-new', '-x509', '-days', '2', '-subj', `/CN=${role}`, '-key', keyFile],
      ...(issuer ? ['-CA', issuer.file, '-CAkey', issuer.keyFile] : []),
      ...extensions.flatMap((extension) => ['-addext', extension]),
    ]);
    return {
      keys,
      keyFile,
      file: service.save(`${name}-${role}.pem`, pem),
      der: new X509Certificate(pem).raw,
    };
  };
  const root = issue('root', []);
  const intermediate = issue('intermediate', ['1.2.840.113635.100.6.2.1=ASN1:NULL'], root);
  const leaf = issue('leaf', ['1.2.840.113635.100.6.11.1=ASN1:NULL'], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    root: root.der,
    sign: (payload: object) =>
      new SignJWT({ ...payload }).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.keys.privateKey),
  };
}

/** Get Transaction Info, in production and in the sandbox. */
export async function appStoreStandIn() {
  const apiKeys = ellipticKeys();
  const sold = new Map<string, string>();
  const app = { released: true };
  const service = await standIn((http) =>
    http.get<{ Params: { place: string; id: string } }>(
      '/:place/inApps/v1/transactions/:id',
      async ({ params: { place, id }, headers }, reply) => {
        await jwtVerify(headers.authorization?.replace('Bearer ', '') ?? '', apiKeys.publicKey, {
          issuer: 'issuer',
          audience: 'appstoreconnect-v1',
        });
        if (place === 'Production' && !app.released) return reply.code(401).send();
        const signedTransactionInfo = sold.get(`${place}/${Number(id)}`);
        if (signedTransactionInfo) return { signedTransactionInfo };
        return reply.code(404).send({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
      },
    ),
  );
  const trusted = certificateChain(service, 'trusted');
  const untrusted = certificateChain(service, 'untrusted');
  return {
    service,
    app,
    environment: {
      APP_STORE_URL: `${service.url}/Production`,
      APP_STORE_SANDBOX_URL: `${service.url}/Sandbox`,
      APP_STORE_BUNDLE_ID: BUNDLE_ID,
      APP_STORE_APP_ID: '1234',
      APP_STORE_ISSUER_ID: 'issuer',
      APP_STORE_KEY_ID: 'key',
      APP_STORE_KEY_FILE: service.save('api.p8', apiKeys.pem),
      APP_STORE_ROOT_FILE: service.save('root.cer', trusted.root),
    },
    /** Records a sale, and answers the receipt that the phone would send. */
    async sell(buyerId: string, changes: object = {}, { signedByApple = true } = {}) {
      const transactionId = String(1000 + sold.size);
      const transaction = {
        ...{ transactionId, productId: 'premium_3m', bundleId: BUNDLE_ID, environment: 'Production' },
        ...{ appAccountToken: buyerId.toUpperCase(), signedDate: Date.now(), ...changes },
      };
      const signed = await (signedByApple ? trusted : untrusted).sign(transaction);
      sold.set(`${transaction.environment}/${transactionId}`, signed);
      return { productId: 'premium_3m', transactionId, platform: 'ios' } as const;
    },
  };
}
