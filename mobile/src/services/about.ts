import { getAbout } from '@mba/domain/api/about';
import { useQuery } from '@tanstack/react-query';
import { call } from './api';
import { persisted } from './query-client';

export const useAbout = () =>
  useQuery({
    queryKey: ['about'],
    queryFn: ({ signal }) => call(getAbout, {}, { signal }),
    ...persisted(getAbout.reply),
  });
