import type { secret as onPhones } from './secret';

const KEY = 'mba.session';

/** A browser has no keychain. */
export const secret: typeof onPhones = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  remove: async () => localStorage.removeItem(KEY),
};
