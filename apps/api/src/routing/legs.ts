import { getItem } from './collections';
import { getLinkDeparture, type NetworkLink } from './links';
import { NO_TIME, type Leg } from './model';
import type { Network } from './network';

/** A passenger at `stop` at `time`, either ready to board or at the destination. */
export interface Waypoint {
  stop: number;
  time: number;
  /** The last ride before this point, and the link taken after that ride. */
  ride: Ride | null;
  linkUse: { link: NetworkLink; arrival: number } | null;
}

export interface Ride {
  start: Waypoint;
  boardingCall: number;
  alightingCall: number;
}

function createRideLeg({ stops, trips, calls, tripByCall }: Network, ride: Ride): Leg {
  const getCall = (call: number) => ({
    station: getItem(stops, calls.stops[call] ?? 0).station,
    arrival: calls.arrivals[call] ?? NO_TIME,
    departure: calls.departures[call] ?? NO_TIME,
  });
  const { boardingCall, alightingCall } = ride;
  const { station: from, departure } = getCall(boardingCall);
  const { station: to, arrival } = getCall(alightingCall);
  const { mode, operator } = getItem(trips, tripByCall[boardingCall] ?? 0);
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

/** Returns the legs that lead from the origin to `waypoint`. */
export function traceLegs(network: Network, { ride, linkUse }: Waypoint): Leg[] {
  const legs = ride ? [...traceLegs(network, ride.start), createRideLeg(network, ride)] : [];
  if (linkUse) legs.push(createLinkLeg(linkUse.link, linkUse.arrival));
  return legs;
}
