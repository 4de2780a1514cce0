import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from './DeviceServices';
import { scrubBreadcrumb, scrubEvent } from './scrubCrashReport';

/** Without a `dsn` the SDK is never initialised, and its calls do nothing. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) Sentry.init({ dsn, sendDefaultPii: false, beforeSend: scrubEvent, beforeBreadcrumb: scrubBreadcrumb });

  return {
    setUserId: (userId) => Sentry.setUser(userId === null ? null : { id: userId }),
    reportError: (error) => void Sentry.captureException(error),
  };
}
