import { X509Certificate } from 'node:crypto';
import { z } from 'zod';
import type { Core } from '../../core/core';
import { appleKeyFile, fileSetting, readServiceSettings, serviceAddress } from '../../core/outside-service';
import type { Store } from './store';

const A_NUMBER = "give the app's number from App Store Connect.";

const readSettings = ({ settings }: Core) =>
  readServiceSettings(settings.environment, 'The App Store', {
    APP_STORE_URL: serviceAddress,
    APP_STORE_SANDBOX_URL: serviceAddress,
    APP_STORE_BUNDLE_ID: z.string(),
    APP_STORE_APP_ID: z.coerce.number(A_NUMBER).int(A_NUMBER),
    APP_STORE_ISSUER_ID: z.string(),
    APP_STORE_KEY_ID: z.string(),
    APP_STORE_KEY_FILE: appleKeyFile,
    APP_STORE_ROOT_FILE: fileSetting('a certificate', (content) => new X509Certificate(content).raw),
  });
export type AppStoreSettings = NonNullable<ReturnType<typeof readSettings>>;

export function appStore(core: Core): Store | null {
  const settings = readSettings(core);
  return (
    settings && {
      async lookUp({ transactionId }) {
        // Apple's library is large, and loading it at the start would slow every start.
        const { findSale } = await import('./app-store-client');
        return findSale(settings, transactionId);
      },
    }
  );
}
