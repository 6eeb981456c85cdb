import Bugsnag, { type Client } from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';
import { Directory, Paths } from 'expo-file-system';
import { deleteItemAsync } from 'expo-secure-store';

import { hasExpired, MINUTE_MS } from '../../domain/time';
import type { CrashReporter } from '../../platform/CrashReporter';
import { scrubEvent } from './scrubEvent';

/** Bugsnag keeps 25 breadcrumbs, which one faulty sensor would otherwise fill within seconds. */
const BREADCRUMB_INTERVAL_MS = MINUTE_MS;

// Bugsnag has no API that clears what it stores under these names.
const QUEUE_DIRECTORY_NAME = 'bugsnag';
const ANONYMOUS_ID_KEY = 'bugsnag-anonymous-id';

function startClient(apiKey: string): Client | null {
  // Bugsnag subscribes to NetInfo, whose reachability check would poll a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  try {
    return Bugsnag.start({
      apiKey,
      autoTrackSessions: false,
      // Automatic breadcrumbs hold console arguments, request URLs and error messages.
      enabledBreadcrumbTypes: [],
      logger: null,
      onError: scrubEvent,
    });
  } catch {
    // `start` throws when the keychain is unavailable. Alerts must work without crash reports.
    return null;
  }
}

/** Without `apiKey`, the reporter sends nothing. */
export function createCrashReporter(apiKey: string | undefined): CrashReporter {
  const client = apiKey ? startClient(apiKey) : null;
  const loggedAtByReasonCode = new Map<string, number>();

  return {
    reportError(error, context) {
      client?.notify(error as Error, (event) => {
        event.context = context;
      });
    },

    logDroppedFrame(reasonCode, byteLength) {
      const now = Date.now();
      const loggedAt = loggedAtByReasonCode.get(reasonCode);
      if (loggedAt !== undefined && !hasExpired(loggedAt, BREADCRUMB_INTERVAL_MS, now)) return;
      loggedAtByReasonCode.set(reasonCode, now);
      client?.leaveBreadcrumb('Dropped frame', { reasonCode, byteLength });
    },

    async clearStoredData() {
      const queueDirectory = new Directory(Paths.cache, QUEUE_DIRECTORY_NAME);
      if (queueDirectory.exists) queueDirectory.delete();
      await deleteItemAsync(ANONYMOUS_ID_KEY);
    },
  };
}
