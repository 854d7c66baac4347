import { getResult, getReview } from '@mba/domain/api/results';
import { type Feature, route } from '../../core/feature';
import { resultOf } from './result';
import { reviewOf } from './review';

export const results: Feature = {
  routes: [
    route(getResult, (core, { viewer, params }) => resultOf(core, viewer, params.id)),
    route(getReview, (core, { viewer, params }) => reviewOf(core, viewer.id, params.id)),
  ],
};
