import * as api from '@mba/domain/api/admin-tests';
import { doneAfter, type Feature, route } from '../../core/feature';
import { adminList, adminView, scoresOf } from './admin-views';
import { createDraft, deleteUnopened, replaceDraft, schedule } from './drafts';
import { publishNow } from './publishing';

export const adminTests: Feature = {
  routes: [
    route(api.listAdminTests, (core, { query }) => adminList(core, query.kind, query.cursor)),
    route(api.getAdminTest, (core, { params }) => adminView(core, params.id)),
    route(api.listTestScores, (core, { params, query }) => scoresOf(core, params.id, query.cursor)),
    route(api.createTest, async (core, { body }) => adminView(core, await createDraft(core, body))),
    route(api.deleteTest, (core, { params }) => doneAfter(deleteUnopened(core, params.id))),
    route(api.updateTest, (core, { params: { id }, body }) =>
      replaceDraft(core, id, body).then(() => adminView(core, id)),
    ),
    route(api.scheduleTest, (core, { params: { id } }) => schedule(core, id).then(() => adminView(core, id))),
    route(api.publishTest, (core, { params: { id } }) =>
      publishNow(core, id).then(() => adminView(core, id)),
    ),
  ],
};
