import type { startSentry } from '@/src/platform/sentry';
import { currentUserId, onUserChange } from '@/src/stores/session';

let reporter: Promise<ReturnType<typeof startSentry> | null> = Promise.resolve(null);

async function load() {
  // Tested in place, so that a build with no DSN leaves Sentry out of the bundle.
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const { startSentry } = await import('@/src/platform/sentry');
    const sentry = startSentry(process.env.EXPO_PUBLIC_SENTRY_DSN);
    sentry.identify(currentUserId());
    onUserChange(sentry.identify);
    return sentry;
  }
  return null;
}

export function startCrashReports() {
  // A browser that is offline may not have Sentry's file, and the app must open all the same.
  reporter = load().catch(() => null);
}

export const reportCrash = (error: unknown) => reporter.then((sentry) => sentry?.report(error));
