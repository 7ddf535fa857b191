import * as Sentry from '@sentry/react-native';

import type { ErrorReporter } from '../services/ErrorReporter';
import { SCREEN_CATEGORY, scrubBreadcrumb, scrubEvent } from './scrubReport';

/**
 * Reports that the native SDKs create bypass `beforeSend`, so they only queue and send the scrubbed
 * JavaScript events. The Android switches that have no option are in `plugins/withSentryManifest`.
 */
const nativeOptions = {
  enableNativeCrashHandling: false,
  enableNdk: false,
  enableAppHangTracking: false,
  enableWatchdogTerminationTracking: false,
  enableAutoBreadcrumbTracking: false,
  enableNetworkBreadcrumbs: false,
};

/** Starts Sentry, which from then on also reports unhandled errors. Without `dsn` it is inert. */
export function createErrorReporter(dsn: string | undefined): ErrorReporter {
  Sentry.init({
    ...nativeOptions,
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
    beforeBreadcrumb: scrubBreadcrumb,
    beforeSend: scrubEvent,
  });

  return {
    captureException(error) {
      Sentry.captureException(error);
    },
    recordScreen(routeName) {
      Sentry.addBreadcrumb({ category: SCREEN_CATEGORY, message: routeName });
    },
  };
}
