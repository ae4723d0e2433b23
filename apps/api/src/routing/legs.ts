import { getItem } from './collections';
import { getLinkDeparture, type NetworkLink } from './links';
import { NO_TIME, type Leg } from './model';
import type { Network } from './network';

/** A passenger at `stop` at `time`, either ready to board or at the destination. */
export interface Waypoint {
  stop: number;
  time: number;
  penalty: number;
  /** The last ride before this point, and the link taken after that ride. */
  ride: Ride | null;
  link: NetworkLink | null;
}

export interface Ride {
  start: Waypoint;
  boardingCall: number;
  alightingCall: number;
  /** Where and when the ride ends. */
  stop: number;
  time: number;
}

function createRideLeg({ stops, calls, tripEnds }: Network, ride: Ride): Leg {
  const getCall = (call: number) => ({
    station: getItem(stops, calls.stops[call] ?? 0).station,
    arrival: calls.arrivals[call] ?? NO_TIME,
    departure: calls.departures[call] ?? NO_TIME,
  });
  const { boardingCall, alightingCall } = ride;
  const { station: from, departure } = getCall(boardingCall);
  const { station: to, arrival } = getCall(alightingCall);
  const { mode, operator } = tripEnds.getCarrier(alightingCall);
  const intermediateCalls = Array.from({ length: alightingCall - boardingCall - 1 }, (_, index) =>
    getCall(boardingCall + 1 + index),
  );
  return { mode, from, to, departure, arrival, operator, intermediateCalls };
}

function createLinkLeg(link: NetworkLink, arrival: number): Leg {
  const { mode, from, to } = link;
  const departure = getLinkDeparture(link, arrival);
  return { mode, from, to, departure, arrival, operator: null, intermediateCalls: [] };
}

function traceRide(network: Network, ride: Ride): Leg[] {
  const { start } = ride;
  const linkArrival = start.time - (start.link?.boardingMinutes ?? 0);
  return [...traceLegs(network, { ...start, time: linkArrival }), createRideLeg(network, ride)];
}

/** Returns the legs from the origin to a waypoint, whose link, if any, ends at its `time`. */
export function traceLegs(network: Network, { ride, link, time }: Waypoint): Leg[] {
  const legs = ride ? traceRide(network, ride) : [];
  return link ? [...legs, createLinkLeg(link, time)] : legs;
}
