import { getItem } from './collections';
import { findDepartureRow } from './departure-index';
import type { Labels } from './labels';
import type { Ride, Waypoint } from './legs';
import { getLinkArrival } from './links';
import type { LowerBounds } from './lower-bounds';
import { NO_TIME } from './model';
import type { Network } from './network';
import { MAX_PENALTY } from './penalty';

export interface SearchContext {
  network: Network;
  origin: number;
  destination: number;
  latestArrival: number;
  lowerBounds: LowerBounds;
}

/**
 * A range RAPTOR. Labels are kept from one departure to the next, so each run explores only what
 * leaving earlier improves. Round `n` boards wherever the whole journey's penalty could still be
 * `n`, so the first rounds head for the destination and their arrivals prune the later ones.
 */
export class RangeSearch {
  private readonly boardingLabels: Labels;
  private readonly alightingLabels: Labels;
  /** By penalty, the time to beat at the destination. The extra last entry cannot be beaten. */
  private readonly bestArrivals = new Int16Array(MAX_PENALTY + 2);
  /** By round, the waypoints that the current run has yet to board from. */
  private queues: Waypoint[][] = [];
  private arrivals: Waypoint[] = [];

  constructor(private readonly context: SearchContext) {
    this.boardingLabels = context.network.boardingLabels;
    this.alightingLabels = context.network.alightingLabels;
    this.boardingLabels.clear();
    this.alightingLabels.clear();
    this.bestArrivals.fill(context.latestArrival + 1).fill(NO_TIME, -1);
  }

  /**
   * Returns the arrivals from leaving at `departure` or later that no other one beats, whether
   * from this run or a previous one. Each call must pass an earlier `departure` than the last.
   */
  findArrivals(departure: number): Waypoint[] {
    const { network, origin } = this.context;
    this.queues = [];
    this.arrivals = [];
    for (const { stop } of getItem(network.stops, origin).changes) {
      if (this.isWorthBoarding(stop, departure, 0)) {
        this.enqueueWaypoint({ stop, time: departure, penalty: 0, ride: null, link: null });
      }
    }
    this.followLinks(origin, departure, null);
    for (const queue of this.queues) {
      while (queue.length > 0) this.runRound(queue.splice(0));
    }
    return this.arrivals;
  }

  private runRound(waypoints: readonly Waypoint[]): void {
    // All labels are set before any trip is scanned, so that a scan ends at the next marked stop.
    const previousTimes = waypoints.map(({ stop, time, penalty }) =>
      this.isWorthBoarding(stop, time, penalty)
        ? this.boardingLabels.lowerTime(stop, time, penalty)
        : time,
    );
    const rides: Ride[] = [];
    waypoints.forEach((waypoint, index) =>
      this.boardTrips(waypoint, previousTimes[index] ?? 0, rides),
    );
    for (const ride of rides) {
      const isEarliest = ride.time === this.alightingLabels.getTime(ride.stop, ride.start.penalty);
      if (isEarliest) this.leaveTrip(ride);
    }
  }

  /** Returns the lowest penalty of a whole journey that leaves `stop` with `penalty` so far. */
  private getRound(stop: number, penalty: number): number {
    return Math.min(penalty + (this.context.lowerBounds.penalties[stop] ?? 0), MAX_PENALTY + 1);
  }

  /** Returns the time from which leaving `stop` with `penalty` can improve no arrival. */
  private getCutoff(stop: number, penalty: number): number {
    const bestArrival = this.bestArrivals[this.getRound(stop, penalty)] ?? 0;
    return bestArrival - (this.context.lowerBounds.minutes[stop] ?? 0);
  }

  private isWorthBoarding(stop: number, time: number, penalty: number): boolean {
    return (
      time < this.getCutoff(stop, penalty) && time < this.boardingLabels.getTime(stop, penalty)
    );
  }

  /** Boards the first trip of each route, except from `previousTime` on, which is already done. */
  private boardTrips(start: Waypoint, previousTime: number, rides: Ride[]): void {
    const { stop, time, penalty } = start;
    const endTime = Math.min(previousTime, this.getCutoff(stop, penalty));
    if (time >= endTime) return;
    const index = this.context.network.departureIndex;
    const { offsets, times, previousTimes, calls } = index;
    const endRow = offsets[stop + 1] ?? 0;
    for (let row = findDepartureRow(index, stop, time); row < endRow; row++) {
      if ((times[row] ?? 0) >= endTime) return;
      const isFirstOfRoute = (previousTimes[row] ?? 0) < time;
      if (isFirstOfRoute) this.scanTrip(start, calls[row] ?? 0, rides);
    }
  }

  /** Adds to `rides` each call after `boardingCall` that is the earliest arrival at its stop. */
  private scanTrip(start: Waypoint, boardingCall: number, rides: Ride[]): void {
    const { penalty } = start;
    const { calls, tripEnds } = this.context.network;
    for (let call = boardingCall + 1; !tripEnds.isLastCall(call - 1); call++) {
      const stop = calls.stops[call] ?? 0;
      const arrival = calls.arrivals[call] ?? NO_TIME;
      const departure = calls.departures[call] ?? NO_TIME;
      const cutoff = this.getCutoff(stop, penalty);
      if (
        arrival !== NO_TIME &&
        arrival < cutoff &&
        arrival < this.alightingLabels.getTime(stop, penalty)
      ) {
        this.alightingLabels.lowerTime(stop, arrival, penalty);
        rides.push({ start, boardingCall, alightingCall: call, stop, time: arrival });
      }
      // If the trip has been boarded here, the scan from this stop covers the rest of it.
      if (departure !== NO_TIME && !this.isWorthBoarding(stop, departure, penalty)) return;
    }
  }

  private leaveTrip(ride: Ride): void {
    const { station, changePenalty, changes } = getItem(this.context.network.stops, ride.stop);
    if (station === this.context.destination) {
      this.recordArrival({
        stop: station,
        time: ride.time,
        penalty: ride.start.penalty,
        ride,
        link: null,
      });
      return;
    }
    const penalty = ride.start.penalty + changePenalty;
    for (const { stop, minutes } of changes) {
      const time = ride.time + minutes;
      if (this.isWorthBoarding(stop, time, penalty)) {
        this.enqueueWaypoint({ stop, time, penalty, ride, link: null });
      }
    }
    this.followLinks(station, ride.time, ride);
  }

  /** Takes every link from `station`, which was reached by `ride` or else is the origin. */
  private followLinks(station: number, stationTime: number, ride: Ride | null): void {
    const { network, destination } = this.context;
    for (const link of getItem(network.linksByStation, station)) {
      const readyTime = ride ? stationTime + link.alightingMinutes : stationTime;
      if (link.to === destination) {
        const penalty = ride ? ride.start.penalty + link.lastLegPenalty : 0;
        this.recordArrival({
          stop: destination,
          time: getLinkArrival(link, readyTime),
          penalty,
          ride,
          link,
        });
        continue;
      }
      const penalty = ride ? ride.start.penalty + link.middleLegPenalty : link.firstLegPenalty;
      const earliestTime = readyTime + link.minMinutes + link.boardingMinutes;
      if (earliestTime >= this.getCutoff(link.to, penalty)) continue;
      const time = getLinkArrival(link, readyTime) + link.boardingMinutes;
      for (const { stop } of getItem(network.stops, link.to).changes) {
        if (this.isWorthBoarding(stop, time, penalty)) {
          this.enqueueWaypoint({ stop, time, penalty, ride, link });
        }
      }
    }
  }

  private enqueueWaypoint(waypoint: Waypoint): void {
    const round = this.getRound(waypoint.stop, waypoint.penalty);
    while (this.queues.length <= round) this.queues.push([]);
    this.queues[round]?.push(waypoint);
  }

  private recordArrival(arrival: Waypoint): void {
    const { time, penalty } = arrival;
    if (penalty > MAX_PENALTY || time >= (this.bestArrivals[penalty] ?? 0)) return;
    for (let index = penalty; time < (this.bestArrivals[index] ?? NO_TIME); index++) {
      this.bestArrivals[index] = time;
    }
    this.arrivals = this.arrivals.filter((other) => other.penalty < penalty || other.time < time);
    this.arrivals.push(arrival);
  }
}
