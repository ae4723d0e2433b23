import { Inject, Injectable } from '@nestjs/common';
import { MS_PER_MINUTE } from '@rightaway/shared';
import { CLOCK, type Clock } from '../../common/clock';
import type { CacheableReply } from '../../common/encoded-json';
import { StationDirectory } from '../../common/station-directory';
import { RailClient } from '../../provider/rail-client';
import { RailStore } from '../../provider/rail-store';
import { ReasonStore } from '../../provider/reason-store';
import { ReplyCache } from '../../provider/reply-cache';
import { toBoardRequest, type BoardQuery } from './board-request';
import { loadBoard } from './load-board';

const MAX_CACHE_BYTES = 96 * 1024 * 1024;
const STALE_MAX_AGE_MS = 5 * MS_PER_MINUTE;

@Injectable()
export class DeparturesService {
  private readonly replies: ReplyCache;

  constructor(
    @Inject(RailClient) client: RailClient,
    @Inject(RailStore) private readonly store: RailStore,
    @Inject(ReasonStore) private readonly reasons: ReasonStore,
    @Inject(StationDirectory) private readonly stations: StationDirectory,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {
    this.replies = new ReplyCache({
      clock,
      maxBytes: MAX_CACHE_BYTES,
      staleMaxAgeMs: STALE_MAX_AGE_MS,
      queue: client.getQueueStatus('boards'),
    });
  }

  getBoard(query: BoardQuery): Promise<CacheableReply> {
    const { store, reasons, stations, clock } = this;
    const now = clock.now();
    const request = toBoardRequest(query, now);
    const { fromCrs, toCrs, after, until, includesEarlier } = request;
    stations.getOrThrow(fromCrs);
    if (toCrs !== null) stations.getOrThrow(toCrs);
    const key = [fromCrs, toCrs, after, until, includesEarlier].join();
    return this.replies.getReply(key, () => loadBoard(request, { store, reasons, now }));
  }
}
