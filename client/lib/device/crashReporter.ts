import * as Sentry from "@sentry/react-native";

import type { CrashReporter } from "./adapters";

const SYNC_CATEGORY = "sync";

// Automatic breadcrumbs hold console output, URLs and the labels of touched controls.
function isSyncBreadcrumb(breadcrumb: Sentry.Breadcrumb): boolean {
  return breadcrumb.category === SYNC_CATEGORY;
}

/** An error message can quote a reading or an address, so only the type and stack trace remain. */
function removeUserData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { message, logentry, extra, request, user, ...rest } = event;
  const values = event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism,
  }));
  // The native SDK's breadcrumbs are merged into the event without passing beforeBreadcrumb.
  const breadcrumbs = event.breadcrumbs?.filter(isSyncBreadcrumb);
  return { ...rest, exception: { values }, breadcrumbs };
}

/** Without a DSN, Sentry is not initialised and the reporter does nothing. */
export function createCrashReporter(
  options: Pick<Sentry.ReactNativeOptions, "dsn" | "transport">,
): CrashReporter {
  if (options.dsn) {
    Sentry.init({
      ...options,
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
      beforeBreadcrumb: (breadcrumb) => (isSyncBreadcrumb(breadcrumb) ? breadcrumb : null),
      beforeSend: removeUserData,
    });
  }
  return {
    reportError: (error) => Sentry.captureException(error),
    addSyncBreadcrumb: (outcome, counts) =>
      Sentry.addBreadcrumb({ category: SYNC_CATEGORY, message: outcome, data: counts }),
  };
}
