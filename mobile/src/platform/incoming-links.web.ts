import type { incomingLinks as onPhones } from './incoming-links';

const ROOT = 'app';
const nothingToStop = () => () => undefined;

/** The address bar holds the link through sign-in, and React Navigation reads it from there. */
export const incomingLinks: typeof onPhones = {
  root: ROOT,
  watch: nothingToStop,
  takeHeld: async () => null,
  subscribe: nothingToStop,
  forget: () => history.replaceState(null, '', `/${ROOT}/`),
};
