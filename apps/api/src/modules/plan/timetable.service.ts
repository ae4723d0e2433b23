import { Inject, Injectable, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import { Cron } from '@nestjs/schedule';
import type { PlannedRoute } from '@rightaway/shared';
import PQueue from 'p-queue';
import { ApiError } from '../../common/api-error';
import { LOGGER, type Logger } from '../../common/logger';
import { LONDON_ZONE } from '../../common/london-time';
import { SETTINGS, type Settings } from '../../common/settings';
import { StationDirectory } from '../../common/station-directory';
import { describeError } from '../../timetable/feed-error';
import type { PlanQuery } from '../../timetable/planner';
import { TimetableThread, type TimetableSummary } from '../../timetable/timetable-thread';

/** The feed is published by about 01:30, and 03:00 occurs exactly once on every day. */
const NIGHTLY_CRON = '0 3 * * *';
const FIRST_RETRY_DELAY_MS = 10_000;
const MAX_RETRY_DELAY_MS = 30 * 60_000;
const MAX_QUEUED_QUERIES = 200;
const MAX_QUEUE_WAIT_MS = 5000;

/** Keeps the last good timetable in service, and replaces it nightly. */
@Injectable()
export class TimetableService implements OnModuleInit, OnApplicationShutdown {
  private current: { thread: TimetableThread; date: string } | null = null;
  private importingThread: TimetableThread | null = null;
  /** Queries and swaps take turns, so that a swap interrupts no search. */
  private readonly queue = new PQueue({ concurrency: 1 });
  private retryTimer: NodeJS.Timeout | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private isShutDown = false;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(LOGGER) private readonly logger: Logger,
    @Inject(StationDirectory) private readonly stationDirectory: StationDirectory,
  ) {}

  onModuleInit(): void {
    // Not awaited: live times never wait for the timetable.
    void this.refreshTimetable();
  }

  async onApplicationShutdown(): Promise<void> {
    this.isShutDown = true;
    clearTimeout(this.retryTimer);
    await Promise.all([this.importingThread?.terminate(), this.current?.thread.terminate()]);
  }

  /** Imports the feed and swaps it in. A refusal is logged, and tried again later. */
  @Cron(NIGHTLY_CRON, { name: 'timetable-refresh', timeZone: LONDON_ZONE })
  async refreshTimetable(): Promise<void> {
    const source = this.settings.timetableSource;
    if (source === undefined) {
      this.logger.warn('TIMETABLE_SOURCE is not set, so the planner is unavailable');
      return;
    }
    if (this.importingThread) return;
    clearTimeout(this.retryTimer);
    try {
      const thread = new TimetableThread(source);
      this.importingThread = thread;
      const summary = await thread.waitForImport();
      await this.queue.add(() => this.swapThread(thread, summary), { priority: 1 });
    } catch (error) {
      this.scheduleRetry('Timetable refused', error);
    } finally {
      this.importingThread = null;
    }
  }

  getTimetableDate(): string {
    return this.getCurrent().date;
  }

  planRoutes(query: PlanQuery): Promise<PlannedRoute[]> {
    const createOverloadError = () =>
      new ApiError(503, 'overloaded', 'The planner is busy. Try again in a moment');
    if (this.queue.size >= MAX_QUEUED_QUERIES) throw createOverloadError();
    const queuedAt = performance.now();
    return this.queue.add(() => {
      if (performance.now() - queuedAt > MAX_QUEUE_WAIT_MS) throw createOverloadError();
      return this.getCurrent().thread.planRoutes(query);
    });
  }

  private getCurrent() {
    if (!this.current) throw new ApiError(503, 'no_timetable', 'No timetable is loaded yet');
    return this.current;
  }

  private async swapThread(thread: TimetableThread, summary: TimetableSummary): Promise<void> {
    const { date, scheduleCount, passengerStations, unknownTiplocs } = summary;
    const previous = this.current;
    this.current = { thread, date };
    this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    this.stationDirectory.replaceAll(passengerStations);
    thread.onCrash((error) => {
      this.current = null;
      this.scheduleRetry('Timetable thread crashed', error);
    });
    this.logger.info({ date, scheduleCount, unknownTiplocs }, 'Timetable loaded');
    await previous?.thread.terminate();
  }

  private scheduleRetry(message: string, error: unknown): void {
    if (this.isShutDown) return;
    const { retryDelayMs } = this;
    this.logger.error({ cause: describeError(error), retryDelayMs }, message);
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => void this.refreshTimetable(), retryDelayMs);
    this.retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }
}
