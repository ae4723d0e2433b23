import { Inject, Injectable } from '@nestjs/common';
import { CLOCK, type Clock } from '../common/clock';
import { FetchCache, LIVE_MAX_AGE_MS } from '../common/fetch-cache';
import type { CallPriority } from './call-queue';
import type { BoardPage, PageQuery, Service } from './model';
import { RailClient } from './rail-client';

// Cache sizes count stops, at about 500 bytes each. A row or page counts as two more.
const MAX_PAGE_STOP_COUNT = 150_000;
const MAX_SERVICE_STOP_COUNT = 50_000;
const OVERHEAD_STOP_COUNT = 2;

function getPageSize({ rows }: BoardPage): number {
  const stopCount = rows.reduce((sum, row) => sum + (row.laterStops?.length ?? 0), 0);
  return stopCount + (rows.length + 1) * OVERHEAD_STOP_COUNT;
}

export function getPageKey(query: PageQuery): string {
  const { fromCrs, toCrs, mode, isDetailed, start, windowMinutes } = query;
  return [fromCrs, toCrs, mode, isDetailed, start, windowMinutes].join();
}

/** Caches single provider replies, so that different requests share the calls behind them. */
@Injectable()
export class RailStore {
  private readonly pages: FetchCache<BoardPage>;
  private readonly services: FetchCache<Service>;

  constructor(
    @Inject(RailClient) private readonly client: RailClient,
    @Inject(CLOCK) clock: Clock,
  ) {
    this.pages = new FetchCache(clock, {
      maxSize: MAX_PAGE_STOP_COUNT,
      sizeCalculation: getPageSize,
    });
    this.services = new FetchCache(clock, {
      maxSize: MAX_SERVICE_STOP_COUNT,
      sizeCalculation: ({ stops }) => stops.length + OVERHEAD_STOP_COUNT,
    });
  }

  findCachedPage(query: PageQuery, maxAgeMs: number): BoardPage | undefined {
    return this.pages.get(getPageKey(query), maxAgeMs);
  }

  async getPage(query: PageQuery, priority: CallPriority): Promise<BoardPage> {
    return (
      this.findCachedPage(query, LIVE_MAX_AGE_MS) ??
      this.pages.refresh(getPageKey(query), () => this.client.fetchBoardPage(query, priority))
    );
  }

  async getService(serviceId: string, priority: CallPriority): Promise<Service> {
    return (
      this.services.get(serviceId, LIVE_MAX_AGE_MS) ??
      this.services.refresh(serviceId, () => this.client.fetchService(serviceId, priority))
    );
  }
}
