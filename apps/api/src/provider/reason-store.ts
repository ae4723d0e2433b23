import { Inject, Injectable } from '@nestjs/common';
import { MS_PER_MINUTE } from '@rightaway/shared';
import pTimeout from 'p-timeout';
import { CLOCK, type Clock } from '../common/clock';
import { HOUR_MS } from '../common/instants';
import type { ReasonTexts } from './model';
import { ignoreProviderError } from './provider-error';
import { RailClient } from './rail-client';

const REFRESH_INTERVAL_MS = 24 * HOUR_MS;
const RETRY_INTERVAL_MS = MS_PER_MINUTE;
const MAX_WAIT_MS = 1000;

/** The sentences behind delay and cancellation codes. Live times are served without them too. */
@Injectable()
export class ReasonStore {
  private texts: ReasonTexts = new Map();
  private nextRefreshAt = -Infinity;
  private pendingRefresh: Promise<unknown> | undefined;

  constructor(
    @Inject(RailClient) private readonly client: RailClient,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  /** Waits briefly for a refresh that is due, then returns the texts that are loaded. */
  async getTexts(): Promise<ReasonTexts> {
    if (this.clock.now() >= this.nextRefreshAt) {
      this.pendingRefresh = pTimeout(this.refreshTexts(), {
        milliseconds: MAX_WAIT_MS,
        message: false,
      });
    }
    await this.pendingRefresh;
    return this.texts;
  }

  private async refreshTexts(): Promise<void> {
    this.nextRefreshAt = this.clock.now() + RETRY_INTERVAL_MS;
    const texts = await this.client.fetchReasonTexts().catch(ignoreProviderError);
    if (!texts) return;
    this.texts = texts;
    this.nextRefreshAt = this.clock.now() + REFRESH_INTERVAL_MS;
  }
}
