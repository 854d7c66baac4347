import { rekeyQuestion } from '@mba/domain/api/admin-tests';
import { type Feature, route } from '../../core/feature';
import { rekey as changeKey } from './rekey';

export const rekey: Feature = {
  routes: [
    route(rekeyQuestion, (core, { params, body }) =>
      changeKey(core, params.id, body.correctIndex, body.dryRun),
    ),
  ],
};
