import { getCalendarDate, getClockTime, MS_PER_MINUTE } from '@rightaway/shared';
import type { QueryState } from '@tanstack/react-query';
import { formatDate } from '@/services/format';
import { POLL_INTERVAL_MS } from '@/services/polling';
import { getFailureKind, type FailureKind } from '@/services/railApi';
import { getUkDateTime } from '@/services/ukTime';

/** One poll interval, plus the time that a slow request may take. */
const MAX_LIVE_AGE_MS = POLL_INTERVAL_MS + 15_000;

/** A fresh reply that seems older than this means that the server's clock was corrected. */
const MAX_REPLY_LAG_MS = 10 * MS_PER_MINUTE;

export interface Freshness {
  isLive: boolean;
  /** Null when the data is live, or is merely old and about to be refreshed. */
  failure: FailureKind | null;
}

export function getFreshness(
  query: Pick<
    QueryState<{ stale: boolean }>,
    'data' | 'dataUpdatedAt' | 'error' | 'errorUpdatedAt'
  >,
  now: number,
  isOffline: boolean,
): Freshness {
  let failure: FailureKind | null = null;
  if (query.error) failure = getFailureKind(query.error);
  else if (isOffline && (query.data || query.errorUpdatedAt > 0)) failure = 'offline';
  // react-query clears the error of a query without data while it tries again.
  else if (query.data ? query.data.stale : query.errorUpdatedAt > 0) failure = 'unavailable';
  return {
    failure,
    isLive: failure === null && now - query.dataUpdatedAt < MAX_LIVE_AGE_MS,
  };
}

export function isOlderReply(
  reply: { fetchedAt: string; stale: boolean },
  cached: { fetchedAt: string },
): boolean {
  const lagMs = Date.parse(cached.fetchedAt) - Date.parse(reply.fetchedAt);
  return lagMs > 0 && (reply.stale || lagMs < MAX_REPLY_LAG_MS);
}

/** Returns "07:52", with the day when `fetchedAt` is not today in the UK. */
export function formatFetchTime(fetchedAt: string, now: number): string {
  const date = getCalendarDate(fetchedAt);
  const daySuffix = date === getUkDateTime(now).date ? '' : ` on ${formatDate(date)}`;
  return getClockTime(fetchedAt) + daySuffix;
}

export function formatStaleNotice(fetchedAt: string, now: number): string {
  return `Showing data from ${formatFetchTime(fetchedAt, now)}`;
}

export const failureTexts: Record<FailureKind, { label: string; message: string }> = {
  offline: {
    label: 'Offline',
    message: 'You are offline. Times will appear when the signal is back.',
  },
  timeout: { label: 'No reply', message: 'Live times are taking too long to arrive.' },
  busy: { label: 'Busy', message: 'Live times are very busy just now.' },
  unavailable: { label: 'Unavailable', message: 'Live times are unavailable just now.' },
  badRequest: {
    label: 'Unavailable',
    message: 'A station may have closed, or your phone’s clock may be wrong.',
  },
  notFound: { label: 'No update', message: 'National Rail has no details for this just now.' },
};
