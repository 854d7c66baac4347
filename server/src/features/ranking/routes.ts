import { getRanking, getStudyPattern } from '@mba/domain/api/ranking';
import { HOUR } from '@mba/domain/india-time';
import { type Feature, route } from '../../core/feature';
import { compare } from './patterns';
import { readRanking } from './reading';
import { recomputeRanking } from './recompute';

export const ranking: Feature = {
  routes: [
    route(getRanking, (core, { viewer, query }) => readRanking(core, viewer.id, query.period)),
    route(getStudyPattern, (core, { viewer, params, query }) =>
      compare(core, viewer.id, params.id, query.period),
    ),
  ],
  jobs: [{ name: 'recompute ranking', everyMs: HOUR, run: recomputeRanking }],
};
