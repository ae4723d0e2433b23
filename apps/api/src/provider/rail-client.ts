import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { CLOCK, type Clock } from '../common/clock';
import { LOGGER, type Logger } from '../common/logger';
import { SETTINGS, type Settings } from '../common/settings';
import type { CallPriority, QueueStatus } from './call-queue';
import { mapBoard } from './map-board';
import { mapReasonTexts } from './map-reasons';
import { mapService } from './map-service';
import type { BoardPage, PageQuery, ReasonTexts, Service } from './model';
import { ProductClient } from './product-client';
import { getBoardWindow } from './wall-clock';

export const MAX_DETAILED_WINDOW_MINUTES = 119;
const MAX_PLAIN_WINDOW_MINUTES = 1439;

/** The plain board's limit. A detailed board accepts it too, and returns as many as it allows. */
const MAX_ROW_COUNT = 149;

const LIVE_PATH = 'LDBSVWS/api/20220120';
const REFERENCE_PATH = 'LDBSVWS/api/ref/20211101';

/** The client for National Rail's staff feed (LDBSVWS). Its calls reject with `ProviderError`. */
@Injectable()
export class RailClient implements OnApplicationShutdown {
  private readonly boards: ProductClient;
  private readonly services: ProductClient;
  private readonly reference: ProductClient | undefined;

  constructor(
    @Inject(SETTINGS) settings: Settings,
    @Inject(CLOCK) private readonly clock: Clock,
    @Inject(LOGGER) logger: Logger,
  ) {
    const { railCallsPerSecond: callsPerSecond, railReferenceKey } = settings;
    const createClient = (name: string, baseUrl: string, key: string) =>
      new ProductClient({ name, baseUrl, key, callsPerSecond, logger });
    this.boards = createClient('board', settings.railBoardUrl, settings.railBoardKey);
    this.services = createClient('service', settings.railServiceUrl, settings.railServiceKey);
    if (railReferenceKey) {
      this.reference = createClient('reference', settings.railReferenceUrl, railReferenceKey);
    }
  }

  getQueueStatus(product: 'boards' | 'services'): QueueStatus {
    return this[product].queue;
  }

  async fetchBoardPage(query: PageQuery, priority: CallPriority): Promise<BoardPage> {
    const maxMinutes = query.isDetailed ? MAX_DETAILED_WINDOW_MINUTES : MAX_PLAIN_WINDOW_MINUTES;
    const window = getBoardWindow(query.start, query.windowMinutes, maxMinutes);
    const operation = query.isDetailed ? 'GetDepBoardWithDetails' : 'GetDepartureBoardByCRS';
    const parameters = new URLSearchParams({
      numRows: String(MAX_ROW_COUNT),
      timeWindow: String(window.windowMinutes),
      services: query.mode === 'bus' ? 'B' : 'P',
      ...(query.toCrs !== null && { filterCRS: query.toCrs, filterType: 'to' }),
    }).toString();
    const path = `${LIVE_PATH}/${operation}/${query.fromCrs}/${window.time}?${parameters}`;
    const board = await this.boards.get(path, priority, (json) => mapBoard(json, this.clock.now()));
    const coveredUntil = board.isTruncated ? (board.lastScheduledAt ?? query.start) : window.end;
    return { ...board, coveredUntil };
  }

  fetchService(serviceId: string, priority: CallPriority): Promise<Service> {
    const path = `${LIVE_PATH}/GetServiceDetailsByRID/${encodeURIComponent(serviceId)}`;
    return this.services.get(path, priority, (json) => mapService(json, this.clock.now()));
  }

  /** Returns no texts when the reference product has no key. */
  async fetchReasonTexts(): Promise<ReasonTexts> {
    if (!this.reference) return new Map();
    return this.reference.get(`${REFERENCE_PATH}/GetReasonCodeList`, 'primary', mapReasonTexts);
  }

  onApplicationShutdown(): void {
    for (const product of [this.boards, this.services, this.reference]) product?.queue.close();
  }
}
