import pTimeout from 'p-timeout';
import type { Fetched } from '../common/fetch-cache';
import type { BoardPage, PageQuery, Service } from './model';
import { ignoreProviderError } from './provider-error';
import type { RailStore } from './rail-store';

const DEADLINE_MS = 6000;
const MAX_SERVICE_COUNT = 16;

/**
 * Loads the optional parts of one reply. A load resolves to undefined when the provider fails or
 * the deadline passes, so that the caller can answer with what it has.
 */
export class FollowUpLoader {
  private readonly deadline = performance.now() + DEADLINE_MS;
  private readonly serviceIds = new Set<string>();
  private oldestFetchedAt = Infinity;

  constructor(private readonly store: RailStore) {}

  loadPage(query: PageQuery): Promise<BoardPage | undefined> {
    return this.loadBeforeDeadline(() => this.store.getPage(query, 'followUp'));
  }

  async loadService(serviceId: string): Promise<Service | undefined> {
    if (this.serviceIds.size < MAX_SERVICE_COUNT) this.serviceIds.add(serviceId);
    if (!this.serviceIds.has(serviceId)) return undefined;
    return this.loadBeforeDeadline(() => this.store.getService(serviceId, 'followUp'));
  }

  /** A reply is as old as its oldest part: `primary`, or anything loaded here. */
  getOldestFetchedAt(primary: Fetched): number {
    return Math.min(primary.fetchedAt, this.oldestFetchedAt);
  }

  private async loadBeforeDeadline<Value extends Fetched>(load: () => Promise<Value>) {
    const milliseconds = this.deadline - performance.now();
    if (milliseconds <= 0) return undefined;
    const pendingValue = load().catch(ignoreProviderError);
    const value = await pTimeout(pendingValue, { milliseconds, message: false });
    if (value) this.oldestFetchedAt = Math.min(this.oldestFetchedAt, value.fetchedAt);
    return value;
  }
}
