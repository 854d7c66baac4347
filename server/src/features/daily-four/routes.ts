import {
  getDailyFour,
  listDailyFourQuestions,
  listPlannedFours,
  publishDailyFour,
} from '@mba/domain/api/daily-four';
import { indianDate, SECOND } from '@mba/domain/india-time';
import { type Feature, route } from '../../core/feature';
import { practiceQuestionsFor } from '../practice/questions';
import { dailyFourOn, eligibleAmong } from './draw';
import { notifyWhenDue, plannedFours, publishFour } from './publishing';

export const dailyFour: Feature = {
  routes: [
    route(getDailyFour, async (core) => {
      const now = core.now();
      return { day: indianDate(now), items: await eligibleAmong(core.db, await dailyFourOn(core, now)) };
    }),
    route(listDailyFourQuestions, async (core, { viewer }) =>
      practiceQuestionsFor(core, viewer, await dailyFourOn(core, core.now())),
    ),
    route(listPlannedFours, plannedFours),
    route(publishDailyFour, (core, { params, body }) => publishFour(core, params.day, body.questionIds)),
  ],
  jobs: [{ name: 'notify the daily four', everyMs: 3 * SECOND, run: notifyWhenDue }],
};
