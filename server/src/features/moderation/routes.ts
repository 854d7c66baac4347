import * as api from '@mba/domain/api/moderation';
import { doneAfter, type Feature, route } from '../../core/feature';
import { grant, readExperts, withdraw } from './experts';
import { readReported, remove, restore } from './review';

export const moderation: Feature = {
  routes: [
    route(api.listReportedPosts, (core, { viewer, query }) => readReported(core, viewer.id, query.cursor)),
    route(api.restorePost, (core, { params }) => doneAfter(restore(core, params.id))),
    route(api.removePost, (core, { params }) => doneAfter(remove(core, params.id))),
    route(api.listExperts, readExperts),
    route(api.grantExpert, (core, { body }) => grant(core, body.email)),
    route(api.withdrawExpert, (core, { params }) => doneAfter(withdraw(core, params.id))),
  ],
};
