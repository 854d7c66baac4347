import { getResult, getReview } from '@mba/domain/api/results';
import { useQuery } from '@tanstack/react-query';
import type { z } from 'zod';
import { call } from './api';
import { persisted } from './query-client';
import { TESTS_KEY } from './tests';

export type Result = z.infer<typeof getResult.reply>;
export type Review = z.infer<typeof getReview.reply>;

export const useResult = (attemptId: string) =>
  useQuery({
    queryKey: [...TESTS_KEY, 'result', attemptId],
    queryFn: ({ signal }) => call(getResult, { params: { id: attemptId } }, { signal }),
    ...persisted(getResult.reply),
  });

export const useReview = (attemptId: string) =>
  useQuery({
    queryKey: [...TESTS_KEY, 'review', attemptId],
    queryFn: ({ signal }) => call(getReview, { params: { id: attemptId } }, { signal }),
    ...persisted(getReview.reply),
  });
