import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { callService } from '../../core/outside-service';
import type { AppStoreSettings } from './app-store';
import { cancelledSale, type Sale, unknownSale } from './store';

/** The library's other environments skip the signature check. */
type SignedEnvironment = Environment.PRODUCTION | Environment.SANDBOX;
type Fetching = AppStoreServerAPIClient['makeFetchRequest'];

/** Apple's client, sent to the address in the settings and given a time limit. */
class Client extends AppStoreServerAPIClient {
  private readonly address: string;

  constructor(settings: AppStoreSettings, environment: SignedEnvironment) {
    const key = settings.APP_STORE_KEY_FILE.export({ type: 'pkcs8', format: 'pem' }).toString();
    const { APP_STORE_KEY_ID, APP_STORE_ISSUER_ID, APP_STORE_BUNDLE_ID } = settings;
    super(key, APP_STORE_KEY_ID, APP_STORE_ISSUER_ID, APP_STORE_BUNDLE_ID, environment);
    this.address =
      environment === Environment.PRODUCTION ? settings.APP_STORE_URL : settings.APP_STORE_SANDBOX_URL;
  }

  protected override makeFetchRequest(...[path, , method, , headers]: Parameters<Fetching>) {
    // The library reads only `ok`, `status` and `json()`, which Node's own Response has too.
    return callService(this.address + path, { method, headers }) as unknown as ReturnType<Fetching>;
  }
}

async function signedTransaction(settings: AppStoreSettings, environment: SignedEnvironment, id: string) {
  const { signedTransactionInfo = '' } = await new Client(settings, environment).getTransactionInfo(id);
  const { APP_STORE_ROOT_FILE, APP_STORE_BUNDLE_ID, APP_STORE_APP_ID } = settings;
  return new SignedDataVerifier(
    [APP_STORE_ROOT_FILE],
    false,
    environment,
    APP_STORE_BUNDLE_ID,
    APP_STORE_APP_ID,
  ).verifyAndDecodeTransaction(signedTransactionInfo);
}

const isUnknown = (error: unknown) =>
  error instanceof APIException &&
  (error.apiError === APIError.TRANSACTION_ID_NOT_FOUND ||
    error.apiError === APIError.INVALID_TRANSACTION_ID);

const isUnauthorised = (error: unknown) => error instanceof APIException && error.httpStatusCode === 401;

/** The library's errors have no message of their own. */
function explained(error: unknown): unknown {
  if (isUnknown(error)) return unknownSale();
  if (error instanceof APIException) return new Error(`The App Store answered ${error.httpStatusCode}`);
  if (error instanceof VerificationException)
    return new Error(`The App Store's signed reply failed its check: ${VerificationStatus[error.status]}`);
  return error;
}

export async function findSale(settings: AppStoreSettings, id: string): Promise<Sale> {
  // The library puts the id into its URL unescaped.
  if (!/^\d{1,20}$/.test(id)) throw unknownSale();
  const transaction = await signedTransaction(settings, Environment.PRODUCTION, id)
    .catch((error: unknown) => {
      // App Review buys in the sandbox, and production answers 401 until the app is released.
      if (!isUnknown(error) && !isUnauthorised(error)) throw error;
      return signedTransaction(settings, Environment.SANDBOX, id).catch((sandboxError: unknown) => {
        // If production would not answer, the sandbox's "no" settles nothing.
        throw isUnknown(sandboxError) ? error : sandboxError;
      });
    })
    .catch((error: unknown) => Promise.reject(explained(error)));
  // Otherwise one purchase could count under two spellings of its id.
  if (transaction.transactionId !== id) throw unknownSale();
  if (transaction.revocationDate !== undefined) throw cancelledSale();
  return { productId: transaction.productId, buyerId: transaction.appAccountToken };
}
