import * as api from '@mba/domain/api/attempts';
import type { Core } from '../../core/core';
import { type Feature, RawReply, route } from '../../core/feature';
import { deliver } from './delivery';
import { readAttempt, runningAttempts } from './reading';
import { takeSheet } from './sheets';
import { startOrResume } from './starting';
import { attemptJson, type HeldAttempt } from './views';

const show = (core: Core, held: HeldAttempt) => new RawReply(attemptJson(held, core.now()));

export const attempts: Feature = {
  routes: [
    route(api.startAttempt, async (core, { viewer, params, acceptsGzip }) =>
      deliver(await startOrResume(core, viewer, params.id), core.now(), acceptsGzip),
    ),
    route(api.getAttemptPaper, async (core, { viewer, params, acceptsGzip }) =>
      deliver(await readAttempt(core, viewer.id, params.id), core.now(), acceptsGzip),
    ),
    route(api.saveAnswers, async (core, { viewer, params, body }) =>
      show(core, await takeSheet(core, 'save', viewer.id, params.id, body)),
    ),
    route(api.submitAttempt, async (core, { viewer, params, body }) =>
      show(core, await takeSheet(core, 'submit', viewer.id, params.id, body ?? {})),
    ),
    route(api.getAttempt, async (core, { viewer, params }) =>
      show(core, await readAttempt(core, viewer.id, params.id)),
    ),
    route(api.listRunningAttempts, (core, { viewer }) => runningAttempts(core, viewer.id)),
  ],
};
