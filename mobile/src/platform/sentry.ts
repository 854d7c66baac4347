import * as Sentry from '@sentry/react-native';
import type { ErrorEvent, Exception } from '@sentry/react-native';

/** Facts about the device and the build. */
const SAFE_CONTEXTS = ['app', 'device', 'os', 'react_native_context', 'trace'];

/** An error's message can quote anything, a post included, so only its kind and its place in the code go. */
const withoutWords = ({ type, mechanism, stacktrace }: Exception): Exception => ({
  type,
  value: 'Message withheld',
  mechanism,
  stacktrace: {
    frames: stacktrace?.frames
      // A line of a long message can be taken for a frame, but it has no column.
      ?.filter(({ colno }) => colno !== undefined)
      .map(({ filename, function: name, lineno, colno, in_app, platform }) => ({
        filename: filename?.replace(/[?#].*/, ''),
        ...{ function: name, lineno, colno, in_app, platform },
      })),
  },
});

/** Names what may leave the phone, so that whatever a later SDK adds stays behind. */
function scrubbed(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    user: { id: event.user?.id },
    exception: { values: event.exception?.values?.map(withoutWords) },
    contexts: Object.fromEntries(SAFE_CONTEXTS.map((name) => [name, event.contexts?.[name]])),
  };
}

export function startSentry(dsn: string) {
  // Breadcrumbs hold console lines and whole URLs, and native crashes would carry them past `beforeSend`.
  Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: scrubbed });
  return {
    identify: (userId: string | undefined) => Sentry.setUser(userId ? { id: userId } : null),
    report: (error: unknown) => void Sentry.captureException(error),
  };
}
