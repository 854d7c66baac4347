import { getLiveOverview } from '@mba/domain/api/admin-tests';
import { getLiveToday } from '@mba/domain/api/tests';
import { SECOND } from '@mba/domain/india-time';
import { type Feature, route } from '../../core/feature';
import { planLiveTests } from './automatic';
import { liveOverview, liveToday } from './today';

export const live: Feature = {
  routes: [
    route(getLiveToday, (core, { viewer }) => liveToday(core, viewer)),
    route(getLiveOverview, liveOverview),
  ],
  jobs: [{ name: 'plan live tests', everyMs: 3 * SECOND, run: planLiveTests }],
  prepare: planLiveTests,
};
