import { getTest, listTests } from '@mba/domain/api/tests';
import { SECOND } from '@mba/domain/india-time';
import { type Feature, route } from '../../core/feature';
import { listTestsFor, testFor } from './listing';
import { sweep } from './publishing';

export const tests: Feature = {
  routes: [
    route(listTests, (core, { viewer, query }) => listTestsFor(core, viewer, query)),
    route(getTest, (core, { viewer, params }) => testFor(core, viewer, params.id)),
  ],
  jobs: [{ name: 'sweep', everyMs: 2 * SECOND, run: sweep }],
};
