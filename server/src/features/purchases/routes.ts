import { verifyPurchase } from '@mba/domain/api/purchases';
import { HOUR } from '@mba/domain/india-time';
import { type Feature, route } from '../../core/feature';
import { redeem } from './crediting';
import { settleOutstanding, storesOf } from './stores';

export const purchases: Feature = {
  routes: [route(verifyPurchase, (core, { viewer, body }) => redeem(core, viewer.id, body))],
  jobs: [{ name: 'settle purchases', everyMs: HOUR, run: settleOutstanding }],
  prepare: async (core) => storesOf(core),
};
