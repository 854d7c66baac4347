import { listLiveResults, listTopicStats } from '@mba/domain/api/tracker';
import { useQuery } from '@tanstack/react-query';
import { call } from './api';
import { useWhileShown } from './practice';
import { persisted, queryClient } from './query-client';
import { refreshOn } from './socket';

export const TOPIC_STATS = ['tracker', 'topics'];
const LIVE_RESULTS = ['tracker', 'live'];

refreshOn(TOPIC_STATS, 'attempt.scored', 'practice.recorded', 'test.updated');
refreshOn(LIVE_RESULTS, 'attempt.scored', 'test.updated');

export const useTopicStats = () =>
  useQuery({
    queryKey: TOPIC_STATS,
    queryFn: ({ signal }) => call(listTopicStats, {}, { signal }),
    ...persisted(listTopicStats.reply),
    ...useWhileShown(),
  });

export const useLiveResults = () =>
  useQuery({
    queryKey: LIVE_RESULTS,
    queryFn: ({ signal }) => call(listLiveResults, {}, { signal }),
    ...persisted(listLiveResults.reply),
    ...useWhileShown(),
  });

export const refreshTracker = () => queryClient.invalidateQueries({ queryKey: ['tracker'] });
