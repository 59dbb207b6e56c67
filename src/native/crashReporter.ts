import { captureException, init, type ErrorEvent } from '@sentry/react-native';
import type { CrashReporter } from '../services/system';

/**
 * A slash marks a URL, a tile path or a place id, each of which reveals a
 * position. The other cases are an email address, a coordinate and a login code.
 */
const PRIVATE_WORD = /[/@]|\d\.\d{3}|\d{6}/;

function redactText(text: string | undefined): string | undefined {
  return text?.replace(/\S+/g, (word) =>
    PRIVATE_WORD.test(word) ? '[redacted]' : word,
  );
}

function redactEvent(event: ErrorEvent): ErrorEvent {
  const { breadcrumbs, extra, request, user, ...technicalFields } = event;
  return {
    ...technicalFields,
    message: redactText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
  };
}

/** The native SDK stores events and sends them when Sentry is reachable. */
export function startCrashReporting(dsn: string): void {
  init({
    dsn,
    sendDefaultPii: false,
    // Native crashes bypass `beforeSend`, and breadcrumbs hold request URLs.
    maxBreadcrumbs: 0,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    beforeSend: redactEvent,
  });
}

export const crashReporter: CrashReporter = {
  reportError(error) {
    captureException(error);
  },
};
