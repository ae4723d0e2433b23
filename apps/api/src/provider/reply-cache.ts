import pTimeout from 'p-timeout';
import type { Clock } from '../common/clock';
import { encodeJson, type CacheableReply, type EncodedJson } from '../common/encoded-json';
import { FetchCache, LIVE_MAX_AGE_MS, type Fetched } from '../common/fetch-cache';
import { formatLondonDateTime } from '../common/london-time';
import type { QueueStatus } from './call-queue';
import { createTimeoutError, ProviderError } from './provider-error';

/** The app gives up at 10 s, and the server promises an answer within 8 s. */
const REPLY_TIMEOUT_MS = 7500;

/** While calls are queueing, refreshing less often lets the call rate cover more boards. */
const CONGESTED_MAX_AGE_MS = 50_000;

/** A reply before the cache adds `stale` and formats `fetchedAt`. */
export type LiveReply<Reply> = Omit<Reply, 'fetchedAt' | 'stale'> & Fetched;

interface ReplyCacheOptions {
  clock: Clock;
  maxBytes: number;
  /** The age up to which a reply is served as stale when it cannot be refreshed. */
  staleMaxAgeMs: number;
  /** The queue that a reply's primary call joins. */
  queue: QueueStatus;
}

interface Entry extends Fetched {
  body: EncodedJson;
  staleBody?: EncodedJson;
}

async function loadEntry(loadReply: () => Promise<Fetched>): Promise<Entry> {
  const reply = await pTimeout(loadReply(), { milliseconds: REPLY_TIMEOUT_MS, message: false });
  if (!reply) throw createTimeoutError(REPLY_TIMEOUT_MS);
  const { fetchedAt } = reply;
  const body = encodeJson({ ...reply, fetchedAt: formatLondonDateTime(fetchedAt), stale: false });
  return { fetchedAt, body };
}

function markStale({ identity }: EncodedJson): EncodedJson {
  return encodeJson({ ...(JSON.parse(identity.toString()) as object), stale: true });
}

/** Caches encoded live replies, and falls back to the last good one when the provider fails. */
export class ReplyCache {
  private readonly entries: FetchCache<Entry>;

  constructor(private readonly options: ReplyCacheOptions) {
    this.entries = new FetchCache(options.clock, {
      maxSize: options.maxBytes,
      // Doubled to reserve room for `staleBody`.
      sizeCalculation: ({ body }) => 2 * (body.identity.length + body.gzip.length),
    });
  }

  async getReply(key: string, loadReply: () => Promise<Fetched>): Promise<CacheableReply> {
    const { clock, queue, staleMaxAgeMs } = this.options;
    const fetchEntry = () => {
      queue.assertCapacity('primary');
      return loadEntry(loadReply);
    };
    try {
      const { body, fetchedAt } =
        this.entries.get(key, queue.isCongested ? CONGESTED_MAX_AGE_MS : LIVE_MAX_AGE_MS) ??
        (await this.entries.refresh(key, fetchEntry));
      const remainingMs = Math.max(0, fetchedAt + LIVE_MAX_AGE_MS - clock.now());
      return { body, sharedMaxAgeSeconds: Math.floor(remainingMs / 1000) };
    } catch (error) {
      const entry = this.entries.get(key, staleMaxAgeMs);
      if (!entry || !(error instanceof ProviderError)) throw error;
      entry.staleBody ??= markStale(entry.body);
      return { body: entry.staleBody, sharedMaxAgeSeconds: 0 };
    }
  }
}
