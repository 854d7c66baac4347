import type { Pool } from '@mba/domain/exams';

export const POOL_NAMES: Record<Pool, string> = { PRACTICE: 'Practice', TEST: 'Tests', LIVE: 'Live reserve' };
export const DIFFICULTY_NAMES: Record<number, string> = { 1: 'Easy', 2: 'Medium', 3: 'Hard' };
