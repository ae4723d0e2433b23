import { Inject, Injectable } from '@nestjs/common';
import type { TrackedService } from '@rightaway/shared';
import { CLOCK, type Clock } from '../../common/clock';
import type { CacheableReply } from '../../common/encoded-json';
import { HOUR_MS } from '../../common/instants';
import { StationDirectory } from '../../common/station-directory';
import { FollowUpLoader } from '../../provider/follow-up-loader';
import { ProviderError } from '../../provider/provider-error';
import { RailClient } from '../../provider/rail-client';
import { RailStore } from '../../provider/rail-store';
import { ReasonStore } from '../../provider/reason-store';
import { ReplyCache, type LiveReply } from '../../provider/reply-cache';
import { createRide, extendRideTo, extendRideToTerminus } from './ride';
import { toTrackedService } from './tracked-service';

const MAX_CACHE_BYTES = 32 * 1024 * 1024;

/** The provider can lose a running train at midnight, and a 404 would end its tracking. */
const STALE_MAX_AGE_MS = 12 * HOUR_MS;

@Injectable()
export class TrackingService {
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
      queue: client.getQueueStatus('services'),
    });
  }

  /** Returns the service's calling points, along the portion that calls at `toCrs` if given. */
  getService(serviceId: string, toCrs: string | null): Promise<CacheableReply> {
    if (toCrs !== null) this.stations.getOrThrow(toCrs);
    const key = [toCrs, serviceId].join();
    return this.replies.getReply(key, () => this.loadService(serviceId, toCrs));
  }

  private async loadService(
    serviceId: string,
    toCrs: string | null,
  ): Promise<LiveReply<TrackedService>> {
    const loader = new FollowUpLoader(this.store);
    const [service, reasonTexts] = await Promise.all([
      this.store.getService(serviceId, 'primary'),
      this.reasons.getTexts(),
    ]);
    const mainRide = createRide(service.stops);
    const result = toCrs === null ? mainRide : await extendRideTo(mainRide, toCrs, loader);
    if (result === 'unknown') {
      throw new ProviderError('provider_unavailable', 'A portion of the service failed to load');
    }
    const ride = await extendRideToTerminus(result === 'unreachable' ? mainRide : result, loader);
    return {
      ...toTrackedService(service, { ride, toCrs, reasonTexts, now: this.clock.now() }),
      fetchedAt: loader.getOldestFetchedAt(service),
    };
  }
}
