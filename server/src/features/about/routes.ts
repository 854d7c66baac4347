import { getAbout } from '@mba/domain/api/about';
import { type Feature, route } from '../../core/feature';
import { appleSettings } from '../apple/settings';

export const about: Feature = {
  routes: [
    route(getAbout, async (core) => ({
      contactEmail: core.settings.contactEmail,
      sandboxPurchases: core.settings.local,
      appleSignIn: appleSettings(core) !== null,
    })),
  ],
};
