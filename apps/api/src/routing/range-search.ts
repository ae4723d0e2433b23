import { getItem } from './collections';
import { findDepartureRow } from './departure-index';
import { Labels } from './labels';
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

export interface Arrival {
  penalty: number;
  waypoint: Waypoint;
}

/**
 * A range RAPTOR whose rounds are penalty steps. Labels are kept from one departure to the next,
 * so each run explores only what leaving earlier improves.
 */
export class RangeSearch {
  private readonly boardingLabels: Labels;
  private readonly alightingLabels: Labels;
  /** By penalty, the time to beat at the destination. The extra last entry cannot be beaten. */
  private readonly bestArrivals = new Int16Array(MAX_PENALTY + 2);
  /** By penalty, the waypoints that the current run has yet to board from. */
  private queues: Waypoint[][] = [];
  private arrivals: Arrival[] = [];

  constructor(private readonly context: SearchContext) {
    this.boardingLabels = new Labels(context.network.stops.length);
    this.alightingLabels = new Labels(context.network.stops.length);
    this.bestArrivals.fill(context.latestArrival + 1).fill(NO_TIME, -1);
  }

  /**
   * Returns the arrivals from leaving at `departure` or later that no other one beats, whether
   * from this run or a previous one. Each call must pass an earlier `departure` than the last.
   */
  findArrivals(departure: number): Arrival[] {
    const { network, origin } = this.context;
    this.queues = [];
    this.arrivals = [];
    for (const { stop } of getItem(network.stops, origin).changes) {
      this.enqueueWaypoint(0, { stop, time: departure, ride: null, linkUse: null });
    }
    this.followLinks(0, origin, departure, null);
    for (let penalty = 0; penalty < this.queues.length; penalty++) this.runRound(penalty);
    return this.arrivals;
  }

  private runRound(penalty: number): void {
    const queue = getItem(this.queues, penalty);
    if (queue.length === 0) return;

    // All labels are set before any trip is scanned, so that a scan ends at the next marked stop.
    const boardingTimes = this.boardingLabels.getRow(penalty);
    const previousTimes = queue.map(({ stop, time }) => {
      const previousTime = boardingTimes[stop] ?? 0;
      this.boardingLabels.lowerTime(penalty, stop, time);
      return previousTime;
    });

    const rides: Ride[] = [];
    queue.forEach((waypoint, index) => {
      this.boardTrips(penalty, waypoint, previousTimes[index] ?? 0, rides);
    });

    const { calls } = this.context.network;
    const alightingTimes = this.alightingLabels.getRow(penalty);
    for (const ride of rides) {
      const stop = calls.stops[ride.alightingCall] ?? 0;
      const time = calls.arrivals[ride.alightingCall] ?? 0;
      if (time === alightingTimes[stop]) this.leaveTrip(penalty, stop, time, ride);
    }
  }

  /** Returns the time from which leaving `stop` with `penalty` can improve no arrival. */
  private getCutoff(penalty: number, stop: number): number {
    const { minutes, penalties } = this.context.lowerBounds;
    const finalPenalty = Math.min(penalty + (penalties[stop] ?? 0), MAX_PENALTY + 1);
    return (this.bestArrivals[finalPenalty] ?? 0) - (minutes[stop] ?? 0);
  }

  /** Boards the first trip of each route, except from `previousTime` on, which is already done. */
  private boardTrips(penalty: number, start: Waypoint, previousTime: number, rides: Ride[]): void {
    const endTime = Math.min(previousTime, this.getCutoff(penalty, start.stop));
    if (start.time >= endTime) return;
    const index = this.context.network.departureIndex;
    const endRow = index.offsets[start.stop + 1] ?? 0;
    for (let row = findDepartureRow(index, start.stop, start.time); row < endRow; row++) {
      if ((index.times[row] ?? 0) >= endTime) return;
      const isFirstOfRoute = (index.previousTimes[row] ?? 0) < start.time;
      if (isFirstOfRoute) this.scanTrip(penalty, start, index.calls[row] ?? 0, rides);
    }
  }

  /** Adds to `rides` each call after `boardingCall` that is the earliest arrival at its stop. */
  private scanTrip(penalty: number, start: Waypoint, boardingCall: number, rides: Ride[]): void {
    const { calls, tripByCall } = this.context.network;
    const boardingTimes = this.boardingLabels.getRow(penalty);
    const alightingTimes = this.alightingLabels.getRow(penalty);
    const trip = tripByCall[boardingCall];
    for (let call = boardingCall + 1; tripByCall[call] === trip; call++) {
      const stop = calls.stops[call] ?? 0;
      const arrival = calls.arrivals[call] ?? NO_TIME;
      const departure = calls.departures[call] ?? NO_TIME;
      const cutoff = this.getCutoff(penalty, stop);
      if (arrival !== NO_TIME && arrival < Math.min(cutoff, alightingTimes[stop] ?? 0)) {
        this.alightingLabels.lowerTime(penalty, stop, arrival);
        rides.push({ start, boardingCall, alightingCall: call });
      }
      // If the trip can be boarded here, the scan from this stop covers the rest of it.
      const endTime = Math.min(cutoff, boardingTimes[stop] ?? 0);
      if (departure !== NO_TIME && departure >= endTime) return;
    }
  }

  private leaveTrip(penalty: number, stop: number, time: number, ride: Ride): void {
    const { station, changePenalty, changes } = getItem(this.context.network.stops, stop);
    if (station === this.context.destination) {
      this.recordArrival(penalty, { stop, time, ride, linkUse: null });
      return;
    }
    for (const change of changes) {
      const waypoint = { stop: change.stop, time: time + change.minutes, ride, linkUse: null };
      this.enqueueWaypoint(penalty + changePenalty, waypoint);
    }
    this.followLinks(penalty, station, time, ride);
  }

  /** Takes every link from `station`, which was reached by `ride` or else is the origin. */
  private followLinks(penalty: number, station: number, time: number, ride: Ride | null): void {
    const { network, destination } = this.context;
    for (const link of getItem(network.linksByStation, station)) {
      const arrival = getLinkArrival(link, ride ? time + link.alightingMinutes : time);
      const linkUse = { link, arrival };
      if (link.to === destination) {
        const finalPenalty = ride ? penalty + link.lastLegPenalty : 0;
        this.recordArrival(finalPenalty, { stop: destination, time: arrival, ride, linkUse });
        continue;
      }
      const nextPenalty = ride ? penalty + link.middleLegPenalty : link.firstLegPenalty;
      const boardingTime = arrival + link.boardingMinutes;
      for (const { stop } of getItem(network.stops, link.to).changes) {
        this.enqueueWaypoint(nextPenalty, { stop, time: boardingTime, ride, linkUse });
      }
    }
  }

  private enqueueWaypoint(penalty: number, waypoint: Waypoint): void {
    const { stop, time } = waypoint;
    if (time >= this.getCutoff(penalty, stop)) return;
    if (time >= (this.boardingLabels.getRow(penalty)[stop] ?? 0)) return;
    while (this.queues.length <= penalty) this.queues.push([]);
    getItem(this.queues, penalty).push(waypoint);
  }

  private recordArrival(penalty: number, waypoint: Waypoint): void {
    const { time } = waypoint;
    if (time >= (this.bestArrivals[penalty] ?? NO_TIME)) return;
    for (let index = penalty; time < (this.bestArrivals[index] ?? NO_TIME); index++) {
      this.bestArrivals[index] = time;
    }
    this.arrivals = this.arrivals
      .filter((other) => other.penalty < penalty || other.waypoint.time < time)
      .concat({ penalty, waypoint });
  }
}
