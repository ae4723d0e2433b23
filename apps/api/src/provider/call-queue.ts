import PQueue from 'p-queue';
import { createTimeoutError, ProviderError } from './provider-error';

/** A primary call starts a board or a service. A follow-up call completes one. */
export type CallPriority = 'primary' | 'followUp';

const QUEUE_PRIORITIES = { primary: 1, followUp: 0 };

/** Includes the time in the queue. */
const CALL_TIMEOUT_MS = 7000;

// Queue limits, as the seconds that the queued calls take to send.
const MAX_BACKLOG_SECONDS = { primary: 1.5, followUp: 6 };
const MAX_FOLLOW_UP_BACKLOG_SECONDS = 1;
const CONGESTED_BACKLOG_SECONDS = 0.5;

const INITIAL_BACKOFF_MS = 400;
const MAX_BACKOFF_MS = 3200;
const MAX_RETRY_AFTER_MS = 60_000;

// Created once, because capturing a stack trace is most of the cost of shedding a request.
const FULL_ERROR = new ProviderError('overloaded', 'The provider call queue is full');
const PAUSED_ERROR = new ProviderError('overloaded', 'Provider calls are paused after an HTTP 429');
const CLOSED_ERROR = new ProviderError('overloaded', 'The server is shutting down');

export type QueueStatus = Pick<CallQueue, 'isCongested' | 'assertCapacity'>;

/** A bounded priority queue that spaces the calls to one product evenly. */
export class CallQueue {
  private readonly queue: PQueue;
  private readonly controllers = new Set<AbortController>();
  private nextBackoffMs = INITIAL_BACKOFF_MS;
  private resumeTimer: NodeJS.Timeout | undefined;
  private resumeAt = 0;
  private isClosed = false;

  constructor(private readonly callsPerSecond: number) {
    this.queue = new PQueue({ interval: 1000 / callsPerSecond, intervalCap: 1, strict: true });
  }

  get isCongested(): boolean {
    return this.queue.size > CONGESTED_BACKLOG_SECONDS * this.callsPerSecond;
  }

  /** Throws the error with which `run` would refuse a call of `priority`. */
  assertCapacity(priority: CallPriority): void {
    if (this.isClosed) throw CLOSED_ERROR;
    if (this.resumeAt - performance.now() > MAX_BACKOFF_MS) throw PAUSED_ERROR;
    if (!this.hasCapacity(priority)) throw FULL_ERROR;
  }

  async run<Result>(
    call: (signal: AbortSignal) => Promise<Result>,
    priority: CallPriority,
  ): Promise<Result> {
    this.assertCapacity(priority);
    const controller = new AbortController();
    const { signal } = controller;
    const abortCall = () => controller.abort(createTimeoutError(CALL_TIMEOUT_MS));
    const timer = setTimeout(abortCall, CALL_TIMEOUT_MS);
    this.controllers.add(controller);
    try {
      const options = { priority: QUEUE_PRIORITIES[priority], signal };
      return await this.queue.add(() => call(signal), options);
    } finally {
      clearTimeout(timer);
      this.controllers.delete(controller);
    }
  }

  /** Pauses for at least `retryAfterMs`. The pause doubles each time until `resetBackoff`. */
  backOff(retryAfterMs: number): void {
    if (this.queue.isPaused) return;
    const pauseMs = Math.max(this.nextBackoffMs, Math.min(retryAfterMs, MAX_RETRY_AFTER_MS));
    this.nextBackoffMs = Math.min(this.nextBackoffMs * 2, MAX_BACKOFF_MS);
    this.resumeAt = performance.now() + pauseMs;
    this.queue.pause();
    this.resumeTimer = setTimeout(() => this.queue.start(), pauseMs);
  }

  resetBackoff(): void {
    this.nextBackoffMs = INITIAL_BACKOFF_MS;
  }

  /** Aborts queued and running calls, and refuses new ones. */
  close(): void {
    this.isClosed = true;
    this.queue.pause();
    clearTimeout(this.resumeTimer);
    for (const controller of this.controllers) controller.abort(CLOSED_ERROR);
  }

  private hasCapacity(priority: CallPriority): boolean {
    if (this.queue.size >= MAX_BACKLOG_SECONDS[priority] * this.callsPerSecond) return false;
    if (priority === 'followUp') return true;
    // Primary calls go first, so an unlimited flow of them would leave every board unfinished.
    const followUpCount = this.queue.sizeBy({ priority: QUEUE_PRIORITIES.followUp });
    return followUpCount < MAX_FOLLOW_UP_BACKLOG_SECONDS * this.callsPerSecond;
  }
}
