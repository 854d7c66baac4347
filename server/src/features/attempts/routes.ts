import * as api from '@mba/domain/api/attempts';
import { type Feature, RawReply, route, textRoute } from '../../core/feature';
import { deliver } from './delivery';
import { readAttempt, runningAttempts } from './reading';
import { takeSheet } from './sheets';
import { startOrResume } from './starting';
import { attemptOf } from './views';

export const attempts: Feature = {
  routes: [
    route(api.startAttempt, async (core, { viewer, params, acceptsGzip }) =>
      deliver(await startOrResume(core, viewer, params.id), core.now(), acceptsGzip),
    ),
    route(api.getAttemptPaper, async (core, { viewer, params, acceptsGzip }) =>
      deliver(await readAttempt(core, viewer.id, params.id), core.now(), acceptsGzip),
    ),
    textRoute(
      api.saveAnswers,
      async (core, { viewer, params, body }) =>
        new RawReply(await takeSheet(core, 'save', viewer.id, params.id, body)),
    ),
    textRoute(
      api.submitAttempt,
      async (core, { viewer, params, body }) =>
        new RawReply(await takeSheet(core, 'submit', viewer.id, params.id, body)),
    ),
    route(api.getAttempt, async (core, { viewer, params }) =>
      attemptOf(await readAttempt(core, viewer.id, params.id), core.now()),
    ),
    route(api.listRunningAttempts, (core, { viewer }) => runningAttempts(core, viewer.id)),
  ],
};
