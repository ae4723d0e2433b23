import { LRUCache } from 'lru-cache';
import type { Clock } from './clock';

/** How long live data is served before the provider is asked again. */
export const LIVE_MAX_AGE_MS = 20_000;

export interface Fetched {
  /** When the provider answered, in epoch milliseconds. */
  fetchedAt: number;
}

interface SizeLimit<Value> {
  maxSize: number;
  sizeCalculation: (value: Value) => number;
}

/** A bounded cache that shares fetches in flight. Each reader states the age that it accepts. */
export class FetchCache<Value extends Fetched> {
  private readonly values: LRUCache<string, Value>;
  private readonly pendingFetches = new Map<string, Promise<Value>>();

  constructor(
    private readonly clock: Clock,
    sizeLimit: SizeLimit<Value>,
  ) {
    this.values = new LRUCache(sizeLimit);
  }

  get(key: string, maxAgeMs: number): Value | undefined {
    const value = this.values.get(key);
    if (!value) return undefined;
    // A negative age means that the clock was set back, so the true age is unknown.
    const ageMs = this.clock.now() - value.fetchedAt;
    return ageMs >= 0 && ageMs < maxAgeMs ? value : undefined;
  }

  /** Stores the result of `fetchValue`. The previous value stays if it rejects. */
  refresh(key: string, fetchValue: () => Promise<Value>): Promise<Value> {
    let pendingFetch = this.pendingFetches.get(key);
    if (!pendingFetch) {
      pendingFetch = fetchValue()
        .then((value) => {
          this.values.set(key, value);
          return value;
        })
        .finally(() => this.pendingFetches.delete(key));
      this.pendingFetches.set(key, pendingFetch);
    }
    return pendingFetch;
  }
}
