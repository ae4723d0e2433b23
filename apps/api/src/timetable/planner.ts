import { MS_PER_MINUTE, type PlannedRoute } from '@rightaway/shared';
import { LRUCache } from 'lru-cache';
import { formatLondonDateTime } from '../common/london-time';
import { createNetwork, type Network } from '../routing/network';
import { HORIZON_MINUTES, planJourneys } from '../routing/plan-journeys';
import { MINUTES_PER_DAY, MS_PER_DAY } from './calendar';
import { createNetworkInput } from './network-input';
import { toPlannedRoute } from './planned-route';
import { TimeSpan } from './time-span';
import type { Timetable } from './timetable';

/** A national network takes about 20 MB. */
const MAX_CACHED_NETWORKS = 4;

export interface PlanQuery {
  fromCrs: string;
  toCrs: string;
  arriveBy: boolean;
  /** Epoch milliseconds. `instant` is not before `now`, and the seconds of both are ignored. */
  instant: number;
  now: number;
}

/** Answers queries from one timetable, with a network for each UTC day and direction asked for. */
export class Planner {
  private readonly stationByCrs: Map<string, number>;
  private readonly networks = new LRUCache<string, Network>({ max: MAX_CACHED_NETWORKS });

  constructor(private readonly timetable: Timetable) {
    this.stationByCrs = new Map(timetable.stations.map(({ crs }, station) => [crs, station]));
  }

  planRoutes({ fromCrs, toCrs, arriveBy, instant, now }: PlanQuery): PlannedRoute[] {
    const origin = this.stationByCrs.get(fromCrs);
    const destination = this.stationByCrs.get(toCrs);
    if (origin === undefined || destination === undefined) return [];

    const baseDay = Math.floor(instant / MS_PER_DAY);
    const baseInstant = baseDay * MS_PER_DAY;
    const toTime = (epochMs: number) => Math.floor((epochMs - baseInstant) / MS_PER_MINUTE);
    const formatTime = (time: number) => formatLondonDateTime(baseInstant + time * MS_PER_MINUTE);

    const query = { origin, destination, time: toTime(instant), now: toTime(now) };
    return planJourneys(this.getNetwork(baseDay, { arriveBy }), query).map((journey) =>
      toPlannedRoute(journey, this.timetable.stations, formatTime),
    );
  }

  private getNetwork(baseDay: number, { arriveBy }: { arriveBy: boolean }): Network {
    const key = `${baseDay}:${String(arriveBy)}`;
    let network = this.networks.get(key);
    if (!network) {
      const lastQueryTime = MINUTES_PER_DAY - 1;
      const span = arriveBy
        ? new TimeSpan(baseDay, -HORIZON_MINUTES, lastQueryTime)
        : new TimeSpan(baseDay, 0, lastQueryTime + HORIZON_MINUTES);
      network = createNetwork(createNetworkInput(this.timetable, span), { arriveBy });
      this.networks.set(key, network);
    }
    return network;
  }
}
