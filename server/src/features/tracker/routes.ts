import { listLiveResults, listTopicStats } from '@mba/domain/api/tracker';
import { type Feature, route } from '../../core/feature';
import { liveResults, topicStats } from './figures';

export const tracker: Feature = {
  routes: [
    route(listTopicStats, (core, { viewer }) => topicStats(core, viewer.id)),
    route(listLiveResults, (core, { viewer }) => liveResults(core, viewer.id)),
  ],
};
