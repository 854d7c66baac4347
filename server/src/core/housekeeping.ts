import { HOUR, MINUTE } from '@mba/domain/india-time';
import type { Feature } from './feature';
import { forgetSpentAllowances } from './rate-limit';
import { forgetEndedSessions } from './sessions';

export const housekeeping: Feature = {
  routes: [],
  jobs: [
    { name: 'database upkeep', everyMs: 5 * MINUTE, run: async (core) => core.upkeep?.() },
    { name: 'forget ended sessions', everyMs: HOUR, run: forgetEndedSessions },
    {
      name: 'forget spent allowances',
      everyMs: HOUR,
      run: (core) => forgetSpentAllowances(core.db, core.now()),
    },
  ],
};
