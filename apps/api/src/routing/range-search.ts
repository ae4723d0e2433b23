import { getItem } from './collections';
import { Deadlines } from './deadlines';
import { findDepartureRow } from './departure-index';
import type { Labels } from './labels';
import type { Ride, Waypoint } from './legs';
import { getLinkArrival } from './links';
import { NO_TIME } from './model';
import type { SearchContext } from './search-context';

/** The trips that a round has yet to leave, and the stops that it has yet to board at. */
interface Round {
  rides: Ride[];
  waypoints: Waypoint[];
}

/**
 * A range RAPTOR. Labels are kept from one departure to the next, so each run explores only what
 * leaving earlier improves. Round `n` extends the journeys whose final penalty is at least `n`,
 * so the first rounds head for the destination and their arrivals prune the later ones.
 */
export class RangeSearch {
  private readonly boardingLabels: Labels;
  private readonly alightingLabels: Labels;
  private readonly deadlines: Deadlines;
  private rounds: Round[] = [];
  private arrivals: Waypoint[] = [];

  constructor(private readonly context: SearchContext) {
    this.boardingLabels = context.network.boardingLabels;
    this.alightingLabels = context.network.alightingLabels;
    this.boardingLabels.clear();
    this.alightingLabels.clear();
    this.deadlines = new Deadlines(context);
  }

  /**
   * Returns the arrivals from leaving at `departure` or later that no other one beats, whether
   * from this run or a previous one. Each call must pass an earlier `departure` than the last.
   */
  findArrivals(departure: number): Waypoint[] {
    const { network, origin } = this.context;
    this.rounds = [];
    this.arrivals = [];
    for (const { stop } of getItem(network.stops, origin).changes) {
      if (this.isWorthBoarding(stop, departure, 0)) {
        this.enqueueWaypoint({ stop, time: departure, penalty: 0, ride: null, link: null });
      }
    }
    this.followLinks(origin, departure, null);
    for (const { rides, waypoints } of this.rounds) {
      while (rides.length + waypoints.length > 0) {
        for (const ride of rides.splice(0)) this.leaveTrip(ride);
        this.boardAtWaypoints(waypoints.splice(0));
      }
    }
    return this.arrivals;
  }

  private getRound(finalPenalty: number): Round {
    while (this.rounds.length <= finalPenalty) this.rounds.push({ rides: [], waypoints: [] });
    return getItem(this.rounds, finalPenalty);
  }

  private boardAtWaypoints(waypoints: readonly Waypoint[]): void {
    // All labels are set before any trip is scanned, so that a scan ends at the next marked stop.
    const previousTimes = waypoints.map(({ stop, time, penalty }) =>
      this.isWorthBoarding(stop, time, penalty)
        ? this.boardingLabels.lowerTime(stop, time, penalty)
        : time,
    );
    waypoints.forEach((waypoint, index) => this.boardTrips(waypoint, previousTimes[index] ?? 0));
  }

  /** Returns the lowest final penalty of a journey that boards at `stop` with `penalty` so far. */
  private getBoardingBound(stop: number, penalty: number): number {
    return penalty + (this.context.lowerBounds.boardingPenalties[stop] ?? 0);
  }

  private getAlightingBound(stop: number, penalty: number): number {
    return penalty + (this.context.lowerBounds.alightingPenalties[stop] ?? 0);
  }

  private isWorthBoarding(stop: number, time: number, penalty: number): boolean {
    return (
      time < this.boardingLabels.getTime(stop, penalty) &&
      time <= this.deadlines.getStopDeadline(stop, this.getBoardingBound(stop, penalty))
    );
  }

  /** Boards the first trip of each route, except from `previousTime` on, which is already done. */
  private boardTrips(start: Waypoint, previousTime: number): void {
    const { stop, time, penalty } = start;
    if (time >= previousTime) return;
    const deadline = this.deadlines.getStopDeadline(stop, this.getBoardingBound(stop, penalty));
    const latestTime = Math.min(previousTime - 1, deadline);
    const index = this.context.network.departureIndex;
    const { offsets, times, previousTimes, calls } = index;
    const endRow = offsets[stop + 1] ?? 0;
    for (let row = findDepartureRow(index, stop, time); row < endRow; row++) {
      if ((times[row] ?? 0) > latestTime) return;
      const isFirstOfRoute = (previousTimes[row] ?? 0) < time;
      if (isFirstOfRoute) this.scanTrip(start, calls[row] ?? 0);
    }
  }

  /** Queues a ride to each call after `boardingCall` that is the earliest arrival at its stop. */
  private scanTrip(start: Waypoint, boardingCall: number): void {
    const { penalty } = start;
    const { calls, tripEnds } = this.context.network;
    for (let call = boardingCall + 1; !tripEnds.isLastCall(call - 1); call++) {
      const stop = calls.stops[call] ?? 0;
      const time = calls.arrivals[call] ?? NO_TIME;
      const bound = this.getAlightingBound(stop, penalty);
      const isEarliest = time !== NO_TIME && time < this.alightingLabels.getTime(stop, penalty);
      if (isEarliest && time <= this.deadlines.getStopDeadline(stop, bound)) {
        this.alightingLabels.lowerTime(stop, time, penalty);
        this.getRound(bound).rides.push({ start, boardingCall, alightingCall: call, stop, time });
      }
      // If the trip has been boarded here, the scan from this stop covers the rest of it.
      const departure = calls.departures[call] ?? NO_TIME;
      if (departure !== NO_TIME && !this.isWorthBoarding(stop, departure, penalty)) return;
    }
  }

  /** Returns whether a ride was beaten, at its stop or the destination, while it was queued. */
  private isObsolete({ stop, time, start: { penalty } }: Ride): boolean {
    return (
      time > this.alightingLabels.getTime(stop, penalty) ||
      time > this.deadlines.getStopDeadline(stop, this.getAlightingBound(stop, penalty))
    );
  }

  private leaveTrip(ride: Ride): void {
    if (this.isObsolete(ride)) return;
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
    for (const link of getItem(network.outgoingLinks, station)) {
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
      for (const { stop } of getItem(network.stops, link.to).changes) {
        if (!this.isWorthBoarding(stop, earliestTime, penalty)) continue;
        const time = getLinkArrival(link, readyTime) + link.boardingMinutes;
        if (this.isWorthBoarding(stop, time, penalty)) {
          this.enqueueWaypoint({ stop, time, penalty, ride, link });
        }
      }
    }
  }

  private enqueueWaypoint(waypoint: Waypoint): void {
    this.getRound(this.getBoardingBound(waypoint.stop, waypoint.penalty)).waypoints.push(waypoint);
  }

  private recordArrival(arrival: Waypoint): void {
    const { time, penalty } = arrival;
    if (time > this.deadlines.getDeadline(penalty)) return;
    this.deadlines.recordArrival(time, penalty);
    this.arrivals = this.arrivals.filter((other) => other.penalty < penalty || other.time < time);
    this.arrivals.push(arrival);
  }
}
